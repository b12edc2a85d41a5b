import './platform/polyfills';

import { registerRootComponent } from 'expo';

import { App } from './App';
import { createPlatformAdapters } from './platform';

const adapters = createPlatformAdapters();

registerRootComponent(() => <App adapters={adapters} />);
