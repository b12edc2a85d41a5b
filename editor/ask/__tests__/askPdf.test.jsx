import { fireEvent, screen } from '@testing-library/react-native';

import { askCloud, getLastPayload } from '../../../test/drivers/askDriver';
import { getModelMock, signInAs } from '../../../test/drivers/cloudDriver';
import { pressAndSettle, pressButton } from '../../../test/drivers/renderApp';
import {
  buildPassage,
  emitViewerEvent,
  getViewerMethods,
  renderStudy,
  selectPassage,
} from '../../../test/drivers/studyDriver';

const PAGE_TEXT = 'The entropy of an isolated system never decreases.';

async function renderStudyAsPlusUser() {
  const app = await renderStudy();
  await signInAs(app, 'plus');
  return app;
}

async function askAboutPassage(answer = 'Sample answer.') {
  const app = await renderStudyAsPlusUser();
  getModelMock(app, 'ask').mockResolvedValueOnce({ answer });
  await selectPassage();
  await pressButton('Ask');
  await askCloud();
  return app;
}

async function enterPageRange(fromInput, toInput) {
  await pressButton('More');
  await pressAndSettle('Ask about pages');
  fireEvent.changeText(screen.getByLabelText('From page'), fromInput);
  fireEvent.changeText(screen.getByLabelText('To page'), toInput);
}

test('sends a passage without the rest of its page', async () => {
  const app = await askAboutPassage();

  expect(getLastPayload(app, 'ask')).toMatchObject({
    images: [],
    pages: [{ pageNumber: 7, label: '7', text: 'Entropy never falls' }],
  });
});

test('sends an area as its picture alone', async () => {
  const app = await renderStudyAsPlusUser();
  await emitViewerEvent('selectionChange', {
    kind: 'area',
    passage: buildPassage(),
    viewBounds: { x: 20, y: 200, w: 200, h: 20 },
  });
  await pressButton('Ask');

  await askCloud();

  expect(getLastPayload(app, 'ask')).toMatchObject({ images: [{ pageNumber: 7 }], pages: [], text: '' });
});

test('sends a range as text, and its pages without text as pictures', async () => {
  const app = await renderStudyAsPlusUser();
  getViewerMethods().readPageText = (pdfPage) => (pdfPage === 3 ? '' : PAGE_TEXT);
  await enterPageRange('2', '4');
  await pressAndSettle('Continue');

  await askCloud();

  expect(getLastPayload(app, 'ask')).toMatchObject({
    pages: [2, 4].map((pageNumber) => ({ pageNumber, text: PAGE_TEXT })),
    images: [{ pageNumber: 3, label: '3' }],
  });
});

test('refuses a page that the PDF lacks', async () => {
  await renderStudyAsPlusUser();

  await enterPageRange('2', '13');

  expect(screen.getByText('This PDF has no such page.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a page reference jumps to the page', async () => {
  await askAboutPassage('See [p. 7](page:7).');

  await pressAndSettle('p. 7', 'link');

  expect(screen.getByText('7 of 12')).toBeOnTheScreen();
});

test('the answer reopens after a jump to a page', async () => {
  await askAboutPassage('See [p. 7](page:7).');
  await pressAndSettle('p. 7', 'link');

  await pressButton('Back to answer');

  expect(screen.getByRole('link', { name: 'p. 7' })).toBeOnTheScreen();
});

test('a reference to a page that was not sent is not a link', async () => {
  await askAboutPassage('See [p. 99](page:99).');

  expect(screen.getByText('See p. 99.')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});
