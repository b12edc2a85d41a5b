import { buildItem, IMAGE_FILE_NAME } from '../../../test/builders/itemBuilders';
import { PHOTO_SIZE, renderPagePhoto } from '../../../test/builders/renderPagePhoto';
import { openTestExporter } from '../../../test/drivers/openTestExporter';

const RECOGNIZED_WORDS = [
  { text: 'Entrophy', bounds: { x: 40, y: 100, w: 100, h: 20 }, lineIndex: 0 },
  { text: 'never', bounds: { x: 150, y: 100, w: 60, h: 20 }, lineIndex: 0 },
  { text: 'falls.', bounds: { x: 60, y: 300, w: 60, h: 20 }, lineIndex: 1 },
];

/** The scan is at the origin of a study page, at half the size of its image. */
async function openScan(recognizedText) {
  const opened = await openTestExporter('study');
  const bounds = { x: 0, y: 0, w: PHOTO_SIZE.w / 2, h: PHOTO_SIZE.h / 2 };
  await opened.fileStore.write(IMAGE_FILE_NAME, renderPagePhoto());
  opened.adapters.textRecognizer.recognizeText.mockResolvedValue({ words: RECOGNIZED_WORDS });
  opened.session.commitChange({ upserts: [buildItem('scan', opened.surface, { recognizedText, bounds })] });
  return opened;
}

/** Returns `[text, x, y]` for each line that is drawn before, and so under, the image. */
function listHiddenLines(html) {
  const pattern = /matrix\(\S+ 0 0 \S+ (\S+) (\S+)\)"><g font[^>]*><text[^>]*>([^<]*)/g;
  return [...html.split('<image')[0].matchAll(pattern)].map(([, x, y, text]) => [text, Number(x), Number(y)]);
}

afterEach(() => jest.restoreAllMocks());

test('puts each line of a scan’s corrected text under its print', async () => {
  const { exportPdf } = await openScan('Entropy never falls.');

  expect(listHiddenLines((await exportPdf()).html)).toEqual([
    ['Entropy never', 20, 50],
    ['falls.', 30, 150],
  ]);
});

test('includes text that the user typed for a scan in which nothing is recognized', async () => {
  const { exportPdf, adapters } = await openScan('Typed by hand');
  adapters.textRecognizer.recognizeText.mockResolvedValue({ words: [] });

  expect(listHiddenLines((await exportPdf()).html)).toEqual([['Typed by hand', 0, 0]]);
});

test('includes the text when recognition fails', async () => {
  const { exportPdf, adapters } = await openScan('Entropy never falls.');
  adapters.textRecognizer.recognizeText.mockRejectedValue(new Error('RECOGNITION_FAILED'));
  jest.spyOn(console, 'warn').mockImplementation();

  expect((await exportPdf()).html).toContain('Entropy never falls.');
});
