// Set DRIVE_HOST=0.0.0.0 to let phones on the local network reach the fake drive.
const path = require('node:path');

const { createDriveServer } = require('./createDriveServer');
const { DRIVE_PORT } = require('./drivePort');

const rootDirectory = path.join(__dirname, '../../build/drive');
const host = process.env.DRIVE_HOST ?? '127.0.0.1';

createDriveServer(rootDirectory).listen(DRIVE_PORT, host, () =>
  console.log(`Fake drive at http://${host}:${DRIVE_PORT}, stored in ${rootDirectory}`),
);
