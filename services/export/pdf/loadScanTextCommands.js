import { transformBounds } from '../../../model/geometry/transform';
import { alignTextToLines } from '../../../model/scan/alignTextToLines';
import { PRINT_COLORS } from '../../../theme/printColors';
import { readImageSize } from '../../scan/pageImages';

const FONT_SIZE = 12;
const TEXT_STYLE = {
  kind: 'text',
  x: 0,
  y: 0,
  fontSize: FONT_SIZE,
  lineHeight: FONT_SIZE,
  align: 'left',
  color: PRINT_COLORS.pageBackground,
};
const UNWRAPPED_WIDTH = 100_000;

/** Resolves to `{text, bounds}` for each printed line of `scan`, in surface coordinates. */
async function locateLines({ fileStore, textRecognizer }, { imageUri, recognizedText, bounds }) {
  if ((await fileStore.getSize(imageUri)) === null) return [];
  const { words } = await textRecognizer.recognizeText(await fileStore.getUri(imageUri));
  if (words.length === 0) return [];
  const imageSize = readImageSize(await fileStore.readBytes(imageUri));
  const transform = {
    scaleX: bounds.w / imageSize.w,
    scaleY: bounds.h / imageSize.h,
    dx: bounds.x,
    dy: bounds.y,
  };
  return alignTextToLines(recognizedText, words).map((line) => ({
    ...line,
    bounds: transformBounds(line.bounds, transform),
  }));
}

function getLineCommand({ measureText }, { text, bounds: { x, y, w, h } }) {
  const command = { ...TEXT_STYLE, text, width: UNWRAPPED_WIDTH };
  const scaleX = w / Math.max(1, measureText(command).width);
  return { kind: 'group', matrix: [scaleX, 0, 0, h / FONT_SIZE, x, y], commands: [command] };
}

function getParagraphCommand({ measureText }, { recognizedText, bounds: { x, y, w, h } }) {
  const command = { ...TEXT_STYLE, text: recognizedText, width: w };
  const scale = Math.min(1, h / measureText(command).height);
  return { kind: 'group', matrix: [scale, 0, 0, scale, x, y], commands: [command] };
}

/**
 * Resolves to the commands that, drawn under `scan`, make its text selectable. A scan stores no positions, so its
 * image is recognized again for them. If that finds none, the text starts at the scan's top left corner.
 */
export async function loadScanTextCommands(context, scan) {
  if (scan.recognizedText.trim() === '') return [];
  const lines = await locateLines(context, scan).catch((error) => {
    console.warn(`cannot locate the text of ${scan.imageUri}`, error);
    return [];
  });
  if (lines.length === 0) return [getParagraphCommand(context.renderer, scan)];
  return lines.map((line) => getLineCommand(context.renderer, line));
}
