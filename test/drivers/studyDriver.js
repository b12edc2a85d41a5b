import { act, screen } from '@testing-library/react-native';

import { attachEditor } from './editorDriver';
import { advanceTime, pressButton, renderApp, TABLET_WINDOW } from './renderApp';
import { createQuad } from '../../model/pdf/passages';
import { createPickedFile } from '../builders/createPickedFile';
import { buildFakePdf } from '../fakes/FakeViewerWebView';

const VIEW_BOUNDS = { x: 20, y: 200, w: 200, h: 20 };

export function buildPassage({ pdfPage = 7, text = 'Entropy never falls', textOffset = 0 } = {}) {
  const quads = [createQuad({ x: 72, y: 500, w: 200, h: 12 })];
  return { pdfPage, pageLabel: String(pdfPage), quads, continuations: [], text, textOffset };
}

/** Returns the `PickedFile` of a PDF, whose reported `size` may differ from that of `bytes`. */
export function createPickedPdf(
  fileStore,
  { name = 'Heat.pdf', bytes = buildFakePdf(), size = bytes.length } = {},
) {
  return { ...createPickedFile(fileStore, bytes, name), size };
}

export async function importFile(adapters, options) {
  const file = createPickedPdf(adapters.fileStore, options);
  adapters.documentPicker.pickFiles.mockResolvedValueOnce([file]);
  await pressButton('Import PDF');
  await advanceTime(400);
  return file;
}

export function getWebView() {
  return screen.getByTestId('pdf-web-view', { includeHiddenElements: true });
}

/** Returns the methods that the app calls on the viewer page. */
export function getViewerMethods() {
  return getWebView().props.page.methods;
}

export async function emitViewerEvent(event, params) {
  act(() => getWebView().props.page.emit(event, params));
  await advanceTime();
}

export function selectPassage(passage = buildPassage()) {
  return emitViewerEvent('selectionChange', { kind: 'text', passage, viewBounds: VIEW_BOUNDS });
}

export function tapMarks(records) {
  return emitViewerEvent('marksTap', { markIds: records.map(({ id }) => id), viewBounds: VIEW_BOUNDS });
}

/** Starts the app on a new study notebook, showing its PDF pane. `linkPassage` places a chip at (100, 100). */
export async function renderStudy({ isTablet = false, hasPdf = true } = {}) {
  const app = await renderApp({ window: isTablet ? TABLET_WINDOW : undefined });
  await pressButton('New study notebook');
  if (!isTablet) await pressButton('Page', 'tab');
  const driver = await attachEditor();
  if (!isTablet) await pressButton('PDF', 'tab');
  if (hasPdf) {
    await importFile(app.adapters);
    await screen.findByText('1 of 12');
  }

  async function linkPassage(passage) {
    await selectPassage(passage);
    await pressButton('Link to note');
    await driver.dragPointer([[100, 100]]);
    return driver.session.getRecords('passageLink').at(-1);
  }

  return { ...app, ...driver, linkPassage };
}
