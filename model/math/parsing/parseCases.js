import { createCases, subtractNodes } from './nodes';
import { joinTokens, splitTokens } from './readTokens';
import { AppError } from '../../../utils/AppError';

/** The signs of left − right for which each relation holds. */
const SIGNS_BY_RELATION = new Map([
  ['<', [-1]],
  ['≤', [-1, 0]],
  ['=', [0]],
  ['≥', [0, 1]],
  ['>', [1]],
  ['≠', [-1, 1]],
]);

export function isRelation(token) {
  return SIGNS_BY_RELATION.has(token.text);
}

/** Matches the punctuation and words that stand between a value and its condition. */
export function isConditionPrefix(token) {
  return /^[,;.]?\s*(if|for|when|where)?$/i.test(token.text);
}

function parseComparisons(tokens, parsePart) {
  const { parts, separators } = splitTokens(tokens, isRelation);
  if (separators.length === 0)
    throw new AppError('unsupported', `condition "${joinTokens(tokens)}" has no relation`);
  const sides = parts.map(parsePart);
  return separators.map((relation, index) => ({
    difference: subtractNodes(sides[index], sides[index + 1]),
    signs: SIGNS_BY_RELATION.get(relation.text),
  }));
}

function parseAlternatives(tokens, parsePart) {
  if (/^\W*(otherwise|else|elsewhere)?\W*$/i.test(joinTokens(tokens))) return [[]];
  return splitTokens(tokens, ({ text }) => text === 'or' || text === '∨').parts.map((alternative) =>
    splitTokens(
      alternative,
      (token) => isConditionPrefix(token) || token.text === 'and' || token.text === '∧',
    )
      .parts.filter((part) => part.length > 0)
      .flatMap((part) => parseComparisons(part, parsePart)),
  );
}

/** Returns the node for `rows` of `[valueTokens, ...conditionCells]`. `parsePart` parses an expression. */
export function parseCases(rows, parsePart) {
  const branches = rows
    .filter((cells) => cells.flat().length > 0)
    .map(([firstCell, ...otherCells]) => {
      const [valueTokens] = splitTokens(firstCell, isConditionPrefix).parts;
      const conditionTokens = [...firstCell.slice(valueTokens.length), ...otherCells.flat()];
      return { value: parsePart(valueTokens), alternatives: parseAlternatives(conditionTokens, parsePart) };
    });
  return createCases(branches);
}
