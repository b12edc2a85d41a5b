// Keys of a `KeyRow`. Each has a snippet's `before` and `after`, or a `getEdit` from `codeEdits.js`.
import { indentLines, outdentLines } from '../../model/code/codeEdits';

const createPairKey = (label, before, after) => ({ label, text: `${before} ${after}`, before, after });
const createCharacterKey = (label, character) => ({ label, text: character, before: character });

const STRUCTURE_KEYS = [
  { label: 'Indent', icon: 'format-indent-increase', getEdit: indentLines },
  { label: 'Outdent', icon: 'format-indent-decrease', getEdit: outdentLines },
  createPairKey('Round brackets', '(', ')'),
  createPairKey('Square brackets', '[', ']'),
  createPairKey('Curly brackets', '{', '}'),
  createPairKey('Double quotes', '"', '"'),
  createCharacterKey('Equals', '='),
];
const OPERATOR_KEYS = [
  createCharacterKey('Underscore', '_'),
  createCharacterKey('Less than', '<'),
  createCharacterKey('Greater than', '>'),
  createCharacterKey('Plus', '+'),
  createCharacterKey('Asterisk', '*'),
  createCharacterKey('Per cent', '%'),
  createCharacterKey('Backslash', '\\'),
];

export const KEYS_BY_LANGUAGE = {
  python: [
    ...STRUCTURE_KEYS,
    createCharacterKey('Colon', ':'),
    createCharacterKey('Hash', '#'),
    ...OPERATOR_KEYS,
  ],
  javascript: [
    ...STRUCTURE_KEYS,
    createCharacterKey('Semicolon', ';'),
    createPairKey('Backticks', '`', '`'),
    createCharacterKey('Vertical bar', '|'),
    ...OPERATOR_KEYS,
  ],
};
