const path = require('node:path');

const { createDriveServer } = require('./createDriveServer');
const { DRIVE_PORT, HOST } = require('../backendAddresses');

const rootDirectory = path.join(__dirname, '../../build/drive');

createDriveServer(rootDirectory).listen(DRIVE_PORT, HOST, () =>
  console.log(`Fake drive at http://${HOST}:${DRIVE_PORT}, stored in ${rootDirectory}`),
);
