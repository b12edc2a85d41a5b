// The fake cloud drive: `/DRIVE` lists one subdirectory of `rootDirectory`, and `/DRIVE/NAME` is a file in it.
const fs = require('node:fs/promises');
const { createServer } = require('node:http');
const path = require('node:path');

const { LOOPBACK_ORIGIN_PATTERN } = require('../backendAddresses');

function isPlainName(segment) {
  return segment !== '..' && !/[/\\]/.test(segment);
}

/** Returns the `[status, body]` of the response. */
async function handleRequest(request, rootDirectory) {
  const segments = request.url.split('/').filter(Boolean).map(decodeURIComponent);
  if (segments.length > 2 || !segments.every(isPlainName)) return [400, `invalid path "${request.url}"`];
  if (segments.length === 0 || request.method === 'OPTIONS') return [200];

  const [driveId, name] = segments;
  const directory = path.join(rootDirectory, driveId);
  await fs.mkdir(directory, { recursive: true });
  if (!name) return [200, JSON.stringify(await fs.readdir(directory))];

  const filePath = path.join(directory, name);
  if (request.method === 'PUT') return [200, await fs.writeFile(filePath, request)];
  if (request.method === 'DELETE') return [200, await fs.rm(filePath, { force: true })];
  return [200, await fs.readFile(filePath)];
}

function createDriveServer(rootDirectory) {
  return createServer(async (request, response) => {
    const { origin = '' } = request.headers;
    if (LOOPBACK_ORIGIN_PATTERN.test(origin)) {
      response.setHeader('Access-Control-Allow-Origin', origin);
      response.setHeader('Access-Control-Allow-Methods', 'GET, PUT, DELETE');
      response.setHeader('Access-Control-Allow-Headers', 'Content-Type');
    }
    const [status, body] = await handleRequest(request, rootDirectory).catch((error) => [
      error.code === 'ENOENT' ? 404 : 500,
      error.message,
    ]);
    response.writeHead(status, { 'Cache-Control': 'no-store' }).end(body);
  });
}

module.exports = { createDriveServer };
