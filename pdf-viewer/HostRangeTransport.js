import { toByteArray } from 'base64-js';
import { PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.mjs';

const MAX_MESSAGE_BYTE_COUNT = 256 * 1024;

/**
 * Reads from the app only the byte ranges that pdf.js asks for. One message is in flight at a time: a
 * long range is split over several, and the short ranges that queue up meanwhile share the next one.
 */
export class HostRangeTransport extends PDFDataRangeTransport {
  #host;
  #queuedReads = [];
  #isReading = false;

  constructor(host, byteCount) {
    super(byteCount, null);
    this.#host = host;
  }

  async requestDataRange(begin, end) {
    const bytes = new Uint8Array(end - begin);
    for (let offset = begin; offset < end; offset += MAX_MESSAGE_BYTE_COUNT) {
      const length = Math.min(MAX_MESSAGE_BYTE_COUNT, end - offset);
      bytes.set(await this.#readRange({ offset, length }), offset - begin);
    }
    this.onDataRange(begin, bytes);
  }

  #readRange(range) {
    return new Promise((resolve) => {
      this.#queuedReads.push({ range, resolve });
      if (!this.#isReading) this.#drainQueue();
    });
  }

  #takeBatch() {
    const batch = [];
    let freeByteCount = MAX_MESSAGE_BYTE_COUNT;
    while (this.#queuedReads[0]?.range.length <= freeByteCount) {
      batch.push(this.#queuedReads.shift());
      freeByteCount -= batch.at(-1).range.length;
    }
    return batch;
  }

  async #drainQueue() {
    this.#isReading = true;
    while (this.#queuedReads.length > 0) {
      const batch = this.#takeBatch();
      const encodedRanges = await this.#host.call(
        'readRanges',
        batch.map(({ range }) => range),
      );
      batch.forEach(({ resolve }, index) => resolve(toByteArray(encodedRanges[index])));
    }
    this.#isReading = false;
  }
}
