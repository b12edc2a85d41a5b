import { groupBy } from '../../utils/collections';
import { uniteBounds } from '../geometry/bounds';

/**
 * Distributes the words of `text`, which the user may have corrected, over the lines of the non-empty
 * `recognizedWords` (see `RecognizedText`), by their share of the characters. Returns `[{text, bounds}]`.
 */
export function alignTextToLines(text, recognizedWords) {
  const lineIndexByCharacter = recognizedWords.flatMap((word) =>
    Array(word.text.length).fill(word.lineIndex),
  );
  const recognizedLines = groupBy(recognizedWords, ({ lineIndex }) => lineIndex);
  const words = text.trim().split(/\s+/);
  const lengthRatio = lineIndexByCharacter.length / words.join('').length;

  let offset = 0;
  const alignedWords = words.map((word) => {
    const middleOffset = offset + word.length / 2;
    offset += word.length;
    return { word, lineIndex: lineIndexByCharacter[Math.floor(middleOffset * lengthRatio)] };
  });
  return [...groupBy(alignedWords, ({ lineIndex }) => lineIndex)].map(([lineIndex, lineWords]) => ({
    text: lineWords.map(({ word }) => word).join(' '),
    bounds: uniteBounds(recognizedLines.get(lineIndex).map(({ bounds }) => bounds)),
  }));
}
