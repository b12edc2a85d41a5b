/** By the `language` of a code block. `blockOpeners` are the characters that indent the next line. */
export const LANGUAGES = {
  python: { name: 'Python', indentation: '    ', blockOpeners: ':([{' },
  javascript: { name: 'JavaScript', indentation: '  ', blockOpeners: '([{' },
};
