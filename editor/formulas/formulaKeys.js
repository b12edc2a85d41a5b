// The keys of the formula editor. See `KeyRow` for their faces and `useSnippetInput` for their snippets.

const createSymbolKey = (label, latex) => ({
  label,
  latex,
  before: latex.startsWith('\\') ? `${latex} ` : latex,
});
const createFunctionKey = (name) => ({ label: name, before: `\\${name}(`, after: ')' });

export const STRUCTURE_KEYS = [
  { label: 'Fraction', latex: '\\frac{a}{b}', before: '\\frac{', after: '}{}' },
  { label: 'Square', latex: 'a^2', before: '^{2}' },
  { label: 'Power', latex: 'a^n', before: '^{', after: '}' },
  { label: 'Square root', latex: '\\sqrt{a}', before: '\\sqrt{', after: '}' },
  { label: 'Brackets', latex: '(\\ )', before: '(', after: ')' },
  createSymbolKey('Plus', '+'),
  createSymbolKey('Minus', '-'),
  createSymbolKey('Equals', '='),
  createSymbolKey('Times', '\\cdot'),
  { label: 'Absolute value', latex: '|a|', before: '|', after: '|' },
  { label: 'Root of any degree', latex: '\\sqrt[n]{a}', before: '\\sqrt[', after: ']{}' },
  { label: 'Subscript', latex: 'a_n', before: '_{', after: '}' },
  createSymbolKey('Less than or equal to', '\\le'),
  createSymbolKey('Greater than or equal to', '\\ge'),
  createSymbolKey('Not equal to', '\\ne'),
  createSymbolKey('Infinity', '\\infty'),
  { label: 'Integral', latex: '\\int', before: '\\int_{', after: '}^{}' },
  { label: 'Sum', latex: '\\sum', before: '\\sum_{', after: '}^{}' },
  { label: 'Backslash', latex: '\\backslash', before: '\\' },
  { label: 'Braces', latex: '\\{\\ \\}', before: '{', after: '}' },
];

export const FUNCTION_KEYS = [
  ...['sin', 'cos', 'tan', 'ln'].map(createFunctionKey),
  { label: 'Exponential', latex: 'e^x', before: 'e^{', after: '}' },
  createSymbolKey('pi', '\\pi'),
  createFunctionKey('log'),
  { label: 'Logarithm to any base', latex: '\\log_a', before: '\\log_{', after: '}()' },
  { label: 'cases', before: '\\begin{cases} ', after: ' & x < 0 \\\\ {} & x \\ge 0 \\end{cases}' },
  ...['arcsin', 'arccos', 'arctan', 'sinh', 'cosh', 'tanh'].map(createFunctionKey),
  { label: 'lim', before: '\\lim_{x \\to ', after: '}' },
];

export const GREEK_KEYS =
  'pi theta alpha beta gamma delta varepsilon lambda mu rho sigma tau varphi omega Delta Sigma Phi Omega'
    .split(' ')
    .map((name) => createSymbolKey(name.replace(/^var/, '').replace(/^[A-Z]/, 'Capital $&'), `\\${name}`));

/** Returns the index after the next closing bracket in `latex`, inside the following argument if there is one. */
export function findNextArgumentIndex(latex, cursorIndex) {
  const match = /[}\]](?:[_^]?\{|\((?=\)))?|[)|]|\{(?=\})/.exec(latex.slice(cursorIndex));
  return match ? cursorIndex + match.index + match[0].length : latex.length;
}
