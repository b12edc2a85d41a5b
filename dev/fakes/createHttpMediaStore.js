import { AppError } from '../../utils/AppError';

/** A `MediaStore` on the drive at `driveUrl` of the server in `dev/servers/`. */
export function createHttpMediaStore(driveUrl) {
  /** Resolves to the result of `readBody(response)`, or to null for a missing file. */
  async function sendRequest(name, options, readBody) {
    try {
      const response = await fetch(`${driveUrl}/${encodeURIComponent(name)}`, options);
      if (response.status === 404) return null;
      if (!response.ok) throw new Error(`status ${response.status}`);
      return await readBody?.(response);
    } catch (error) {
      throw new AppError('drive-unreachable', `${options.method} ${driveUrl}/${name}: ${error.message}`);
    }
  }

  return {
    put: (name, body) =>
      sendRequest(name, { method: 'PUT', headers: { 'Content-Type': 'application/octet-stream' }, body }),
    get: (name) =>
      sendRequest(name, { method: 'GET' }, async (response) => new Uint8Array(await response.arrayBuffer())),
    list: () => sendRequest('', { method: 'GET' }, (response) => response.json()),
    remove: (name) => sendRequest(name, { method: 'DELETE' }),
  };
}
