import { MAX_LATEX_LENGTH, MAX_NESTING_DEPTH } from '../../model/math/latex/convertLatex';
import { formatLengthLimit } from '../../utils/formatting';

const MESSAGES_BY_ERROR = {
  invalidLatex: {
    title: 'Check this formula',
    message: 'Look for a missing bracket, an empty part or a misspelt command.',
  },
  multipleVariables: {
    title: 'More than one variable',
    message: 'Graphs and studies need a function of one variable. Replace the other letters with numbers.',
  },
  notAFunction: {
    title: 'This is an equation or inequality',
    message: 'Write it as a function instead. For x² + 2x = 8, study x² + 2x − 8 and read its roots.',
  },
  tooLong: {
    title: 'This formula is too long',
    message: formatLengthLimit(MAX_LATEX_LENGTH),
  },
  tooDeep: {
    title: 'This formula is nested too deeply',
    message: `Use at most ${MAX_NESTING_DEPTH} levels of brackets or functions.`,
  },
  tooComplex: {
    title: 'Too complex to work out',
    message: 'Try fewer terms or smaller powers, or take one part at a time.',
  },
  unsupported: {
    title: 'Can’t work with this notation',
    message:
      'Use powers, roots, logarithms, trigonometry, absolute values and cases. Sums, integrals, limits and factorials can only be typeset.',
  },
  nonPositiveBase: {
    title: 'The base must be positive',
    message:
      'A variable exponent needs a base above 0. For the negative of a power, write −2^x without brackets.',
  },
  ambiguousArgument: {
    title: 'Is the division inside the function?',
    message: 'Add brackets, as in sin(x/2) or sin(x)/2.',
  },
  ambiguousExponent: {
    title: 'Where does the power end?',
    message: 'Add brackets, as in e^(2x), e^(2)x or x^(1/2), or use the power key.',
  },
  ambiguousPower: {
    title: 'Is that number a power?',
    message: 'Pasting can turn x² into x2. Write x^2 for a power, or 2x for a product.',
  },
  ambiguousDivision: {
    title: 'Where does the division end?',
    message: 'Add brackets, as in x/(2π) or (x/2)π, or use the fraction key.',
  },
  ambiguousLogarithm: {
    title: 'Is that number the base?',
    message: 'Write log_2(x) for base 2, or log(2x) for a product.',
  },
  ambiguousRoot: {
    title: 'Is the power under the root?',
    message: 'Add brackets, as in √(x²) or (√x)².',
  },
  ambiguousList: {
    title: 'Is that a list or a decimal?',
    message: 'Write x≠1, x≠2 for two points, or x≠1.2 for one.',
  },
  piecesOutsideCases: {
    title: 'Does this function have several pieces?',
    message: 'Put them in one formula with the cases key.',
  },
  ambiguousNumber: {
    title: 'A number can be read in two ways',
    message: 'Write numbers in full, as in 1500 or 0.001, and decimals as 1.5 or 1,5.',
  },
};

/** Returns the `{title, message}` that users read for the `{error, detail?}` of a formula. */
export function describeFormulaError({ error, detail }) {
  const { title, message } = MESSAGES_BY_ERROR[error];
  return {
    title,
    message: detail ? `${detail.replace('Undefined control sequence', 'Unknown command')}.` : message,
  };
}
