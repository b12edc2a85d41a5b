import { HOST, PRINTER_PORT } from '../backendAddresses';

/** A page cannot print to a file, so `servers/startPrinterServer.js` does. */
export const printer = {
  async printToPdf(job) {
    const response = await fetch(`http://${HOST}:${PRINTER_PORT}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(job),
    });
    if (!response.ok) throw new Error(`the printer stand-in answered with status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};
