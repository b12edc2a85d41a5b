// A notation is `{latex, text}`: the same mathematics for typesetting and as plain text.

export function createNotation(latex, text = latex) {
  return { latex, text };
}

/** Concatenates notations, and strings that read the same in both forms. */
export function concatNotations(...parts) {
  const joinParts = (form) => parts.map((part) => part[form] ?? part).join('');
  return createNotation(joinParts('latex'), joinParts('text'));
}

export function joinNotations(notations, separator) {
  return concatNotations(
    ...notations.flatMap((notation, index) => (index === 0 ? [notation] : [separator, notation])),
  );
}

export const SYMBOLS = {
  approximately: createNotation('\\approx ', '≈ '),
  comma: createNotation(',\\ ', ', '),
  infinity: createNotation('\\infty', '∞'),
  minus: createNotation('-', ' − '),
  // The braces keep TeX from spacing it as a subtraction.
  negative: createNotation('{-}', '−'),
  pi: createNotation('\\pi ', 'π'),
  plus: createNotation('+', ' + '),
  realLine: createNotation('\\mathbb{R}', 'ℝ'),
  union: createNotation('\\cup ', ' ∪ '),
};

/** Returns the name of the vertical axis for a function of `variableSymbol`. */
export function getValueSymbol(variableSymbol) {
  return variableSymbol === 'y' ? 'f' : 'y';
}
