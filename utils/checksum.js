import CRC32 from 'crc-32';

import { createTimeSlicer } from './createTimeSlicer';

const SLICE_BYTE_COUNT = 32 * 1024;

function formatChecksum(checksum) {
  return (checksum >>> 0).toString(16).padStart(8, '0');
}

/** Returns the CRC-32 of `text` as 8 hexadecimal digits. */
export function computeTextChecksum(text) {
  return formatChecksum(CRC32.str(text));
}

/** Returns a CRC-32 that takes its input in blocks. */
export function createChecksum() {
  let checksum = 0;
  return {
    addBytes(bytes) {
      checksum = CRC32.buf(bytes, checksum);
    },
    getValue: () => formatChecksum(checksum),
  };
}

/** Resolves to the CRC-32 of `bytes` as 8 hexadecimal digits, yielding to the event loop on large input. */
export async function computeChecksum(bytes) {
  const yieldIfDue = createTimeSlicer();
  const checksum = createChecksum();
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTE_COUNT) {
    checksum.addBytes(bytes.subarray(offset, offset + SLICE_BYTE_COUNT));
    await yieldIfDue();
  }
  return checksum.getValue();
}
