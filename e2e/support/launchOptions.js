const which = require('which');

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser'].map((name) => which.sync(name, { nothrow: true })).find(Boolean);

/** Launches the system's Chromium, or else its Google Chrome, with background networking off. */
exports.LAUNCH_OPTIONS = {
  ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  args: [
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--enable-unsafe-swiftshader',
    '--use-fake-device-for-media-stream',
  ],
};
