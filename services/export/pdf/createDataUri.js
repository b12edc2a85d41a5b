import { fromByteArray } from 'base64-js';

import { createTimeSlicer } from '../../../utils/createTimeSlicer';

/** A multiple of 3, so that the encoded blocks join without padding. */
const BLOCK_BYTE_COUNT = 3 * 16384;

/** Resolves to `bytes` as a data URI, yielding while it encodes them. The print engines load no local files. */
export async function createDataUri(bytes, mimeType) {
  const yieldIfDue = createTimeSlicer();
  const blocks = [`data:${mimeType};base64,`];
  for (let offset = 0; offset < bytes.length; offset += BLOCK_BYTE_COUNT) {
    blocks.push(fromByteArray(bytes.subarray(offset, offset + BLOCK_BYTE_COUNT)));
    await yieldIfDue();
  }
  return blocks.join('');
}
