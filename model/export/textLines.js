export function splitLines(text) {
  return text.split(/\r\n|[\n\r\u2028\u2029]/);
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

export function prefixLines(text, prefix) {
  return splitLines(text)
    .map((line) => (line ? prefix + line : prefix.trimEnd()))
    .join('\n');
}

/** Returns whether `url` may become a link: http(s), with nothing that could end the link early. */
export function isWebUrl(url = '') {
  return /^https?:\/\/[^\s<>\\]+$/i.test(url);
}
