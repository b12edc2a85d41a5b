// Set EXPO_PUBLIC_DRIVE_HOST to this computer's address to let phones on the local network reach the fake drive.
const path = require('node:path');

const { createDriveServer } = require('./createDriveServer');
const { DRIVE_PORT, HOST } = require('../backendAddresses');

const rootDirectory = path.join(__dirname, '../../build/drive');
const host = process.env.EXPO_PUBLIC_DRIVE_HOST ?? HOST;

createDriveServer(rootDirectory).listen(DRIVE_PORT, host, () =>
  console.log(`Fake drive at http://${host}:${DRIVE_PORT}, stored in ${rootDirectory}`),
);
