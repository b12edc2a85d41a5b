import { toByteArray } from 'base64-js';
import { PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.mjs';

const MAX_MESSAGE_BYTE_COUNT = 256 * 1024;
/** More than one, so that the app reads the next batch while this page decodes the last. */
const MAX_PENDING_MESSAGE_COUNT = 3;
const READ_AHEAD_BYTE_COUNT = 64 * 1024;

/**
 * Reads from the app only the byte ranges that pdf.js asks for. A long range is split over several
 * messages, and short ranges that queue up share one. pdf.js reads a cross-reference table one chunk at a
 * time, so a range that continues the previous one is answered with the chunks after it too.
 */
export class HostRangeTransport extends PDFDataRangeTransport {
  #host;
  #queuedReads = [];
  #pendingMessageCount = 0;
  #previousEnd = 0;

  constructor(host, byteCount) {
    super(byteCount, null);
    this.#host = host;
  }

  async requestDataRange(begin, end) {
    const isSequential = begin === this.#previousEnd && this.#pendingMessageCount === 0;
    const readEnd = isSequential ? Math.min(end + READ_AHEAD_BYTE_COUNT, this.length) : end;
    this.#previousEnd = readEnd;
    this.onDataRange(begin, await this.#readBytes(begin, readEnd));
  }

  async #readBytes(begin, end) {
    const bytes = new Uint8Array(end - begin);
    for (let offset = begin; offset < end; offset += MAX_MESSAGE_BYTE_COUNT) {
      const length = Math.min(MAX_MESSAGE_BYTE_COUNT, end - offset);
      bytes.set(await this.#readRange({ offset, length }), offset - begin);
    }
    return bytes;
  }

  #readRange(range) {
    return new Promise((resolve) => {
      this.#queuedReads.push({ range, resolve });
      if (this.#pendingMessageCount < MAX_PENDING_MESSAGE_COUNT) this.#drainQueue();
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
    this.#pendingMessageCount += 1;
    while (this.#queuedReads.length > 0) {
      const batch = this.#takeBatch();
      const encodedRanges = await this.#host.call(
        'readRanges',
        batch.map(({ range }) => range),
      );
      batch.forEach(({ resolve }, index) => resolve(toByteArray(encodedRanges[index])));
    }
    this.#pendingMessageCount -= 1;
  }
}
