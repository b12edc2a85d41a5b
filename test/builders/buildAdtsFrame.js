/** Returns `payload` as one ADTS frame of AAC-LC, 16 kHz, mono. */
export function buildAdtsFrame(payload) {
  const length = payload.length + 7;
  const header = [
    0xff,
    0xf1,
    0x60,
    0x40 | (length >> 11),
    (length >> 3) & 0xff,
    ((length & 7) << 5) | 0x1f,
    0xfc,
  ];
  return Buffer.concat([Buffer.from(header), payload]);
}
