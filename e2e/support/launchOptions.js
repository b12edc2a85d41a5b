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

const shellPath = which.sync('chromium-headless-shell', { nothrow: true });

/** Prefers Chromium's headless shell, which takes half the CPU time but cannot grant a camera or microphone. */
exports.SHELL_LAUNCH_OPTIONS =
  shellPath && !process.env.CHROMIUM_PATH
    ? { args: exports.LAUNCH_OPTIONS.args, executablePath: shellPath }
    : exports.LAUNCH_OPTIONS;
