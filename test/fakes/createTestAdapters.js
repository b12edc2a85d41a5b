import { readFileSync } from 'node:fs';

import { createTestAudioAdapters } from './audioAdapters';
import { createMemoryFileStore } from './createMemoryFileStore';
import { createTestCloudAdapters } from './createTestCloudAdapters';
import { createTestDrive } from './createTestDrive';
import { createTestPrinter } from './createTestPrinter';
import { FakeViewerWebView } from './FakeViewerWebView';
import { createTestImageAdapters } from './imageAdapters';
import { createMemorySystemSearch } from '../../dev/preview/createMemorySystemSearch';
import { createEmitter } from '../../utils/createEmitter';

const FONT_PATH = require.resolve('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf');

/** A clock that moves only when a test calls `advanceBy`. */
export function createTestClock(startTime = Date.UTC(2027, 0, 15, 12)) {
  let time = startTime;
  return {
    now: () => time,
    advanceBy(durationMs) {
      time += durationMs;
    },
  };
}

export function createMemoryKeyValueStore() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

function createTestNetwork() {
  const emitter = createEmitter();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe: emitter.subscribe,
    setIsOnline(value) {
      isOnline = value;
      emitter.emit(value);
    },
  };
}

function createTestLinking() {
  const emitter = createEmitter();
  return {
    getInitialUrl: async () => null,
    subscribe: emitter.subscribe,
    receiveUrl: emitter.emit,
    openUrl: jest.fn(),
    openSystemSettings: jest.fn(),
  };
}

export function createTestAdapters(overrides) {
  const adapters = {
    // Jest turns every asset module into the same placeholder, so each font loads as Figtree.
    assets: { readBytes: async () => new Uint8Array(readFileSync(FONT_PATH)), readText: async () => '' },
    cacheStore: createMemoryFileStore(),
    clipboard: { copyText: jest.fn() },
    clock: createTestClock(),
    documentPicker: { pickFiles: jest.fn(async () => []) },
    drive: createTestDrive(),
    fileStore: createMemoryFileStore(),
    haptics: { playImpact: jest.fn(), playSelection: jest.fn() },
    ...createTestImageAdapters(),
    incomingFiles: { findFile: jest.fn(async () => null) },
    keyValueStore: createMemoryKeyValueStore(),
    linking: createTestLinking(),
    network: createTestNetwork(),
    onDeviceAssistant: {
      isAvailable: jest.fn(() => true),
      generateAnswer: jest.fn(async () => 'Device answer.'),
    },
    printer: createTestPrinter(),
    secureStore: createMemoryKeyValueStore(),
    sharing: { shareFile: jest.fn() },
    systemSearch: createMemorySystemSearch(),
    textRecognizer: { recognizeText: jest.fn(async () => ({ text: '', words: [] })) },
    WebView: FakeViewerWebView,
    ...overrides,
  };
  return { ...createTestAudioAdapters(adapters), ...createTestCloudAdapters(adapters), ...adapters };
}
