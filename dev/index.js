// The development entry: the same `App`, with stand-ins handed in as its adapters.
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { preparePreview } from './preview/preparePreview';

function startApp(adapters) {
  const { App } = require('../App');
  const { DevMenu } = require('./DevMenu');
  registerRootComponent(() => (
    <App adapters={adapters}>
      <DevMenu />
    </App>
  ));
}

// These modules load late: Skia needs CanvasKit first in a browser, and device libraries cannot load there.
if (Platform.OS === 'web') {
  preparePreview().then(() => startApp(require('./preview/createPreviewAdapters').createPreviewAdapters()));
} else {
  startApp(require('./createPhoneAdapters').createPhoneAdapters());
}
