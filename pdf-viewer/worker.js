import './polyfills';

import { WorkerMessageHandler } from 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import { createBatchingPort } from './createBatchingPort';

WorkerMessageHandler.initializeFromPort(createBatchingPort(self));
