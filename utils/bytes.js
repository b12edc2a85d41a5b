/** Engines limit the number of arguments of one call. */
const MAX_ARGUMENT_COUNT = 4096;

/** Returns one character per byte. Hermes has no native TextDecoder, and no JIT for a loop over `bytes`. */
export function decodeLatin1(bytes) {
  let text = '';
  for (let offset = 0; offset < bytes.length; offset += MAX_ARGUMENT_COUNT) {
    text += String.fromCharCode.apply(null, bytes.subarray(offset, offset + MAX_ARGUMENT_COUNT));
  }
  return text;
}

export function concatenateBytes(parts) {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
