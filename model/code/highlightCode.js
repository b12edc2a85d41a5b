/** Keys of the color palette, by Prism token type. */
const TOKEN_COLORS = {
  keyword: 'accentText',
  boolean: 'accentText',
  decorator: 'accentText',
  function: 'linkText',
  'function-variable': 'linkText',
  'class-name': 'linkText',
  builtin: 'linkText',
  number: 'linkText',
  string: 'success',
  'string-property': 'success',
  'template-string': 'success',
  'triple-quoted-string': 'success',
  regex: 'success',
  comment: 'secondaryText',
  interpolation: 'text',
};
/** Some of Prism's patterns take quadratic time, and the editor tokenizes on each keystroke. */
export const MAX_HIGHLIGHTED_LENGTH = 8000;

function loadPrism() {
  const Prism = require('prismjs/components/prism-core');
  require('prismjs/components/prism-clike');
  require('prismjs/components/prism-javascript');
  require('prismjs/components/prism-python');
  return Prism;
}

function flattenTokens(content, color) {
  if (typeof content === 'string') return content ? [{ text: content, color }] : [];
  if (Array.isArray(content)) return content.flatMap((token) => flattenTokens(token, color));
  return flattenTokens(content.content, TOKEN_COLORS[content.type] ?? color);
}

/** Splits `source` into spans of `{text, color}`, where `color` is a key of the color palette. */
export function highlightCode(source, language) {
  const Prism = loadPrism();
  const tokens = Prism.tokenize(source.slice(0, MAX_HIGHLIGHTED_LENGTH), Prism.languages[language]);
  return flattenTokens([...tokens, source.slice(MAX_HIGHLIGHTED_LENGTH)], 'text');
}
