import { act, fireEvent, screen } from '@testing-library/react-native';

import { getModelMock, signInAs } from './cloudDriver';
import { renderNewNotebook } from './editorDriver';
import { pressAndSettle, pressButton } from './renderApp';
import { getCorners } from '../../model/geometry/bounds';
import { buildItem } from '../builders/itemBuilders';

/** An entry of `items` that is larger than the default lasso. */
export const LARGE_SCAN = [
  'scan',
  { bounds: { x: 0, y: 0, w: 600, h: 800 }, recognizedText: 'The whole page' },
];

export function giveConsent() {
  return pressAndSettle('Send · 1 credit');
}

export async function typeQuestion(text) {
  fireEvent.changeText(await screen.findByLabelText(/^(Your|Follow-up) question$/), text);
}

/** Types `question` in the open Ask sheet and presses Ask. */
export async function submitQuestion(question = 'Why?') {
  await typeQuestion(question);
  await pressButton('Ask');
}

export async function askCloud(question) {
  await submitQuestion(question);
  await giveConsent();
}

export function getLastPayload(app, feature) {
  return getModelMock(app, feature).mock.lastCall[0];
}

/** Opens a new canvas as a `planId` user with the lasso active. `items` is a list of `[type, fields]`. */
export async function renderCanvas({ planId = 'plus', creditsLeft, items = [['sticky']] } = {}) {
  const app = await renderNewNotebook('canvas');
  await signInAs(app, planId, { creditsLeft });
  const upserts = items.map(([type, fields]) => buildItem(type, app.editor.getSurface(), fields));
  await act(async () => app.services.store.applyChange({ upserts }));
  await pressButton('Select');
  return { ...app, circleBounds: (bounds) => app.dragPointer(getCorners(bounds).map(({ x, y }) => [x, y])) };
}

/** Like `renderCanvas`, then circles `lassoBounds` and presses Ask. */
export async function renderAskSheet({ lassoBounds = { x: 20, y: 20, w: 220, h: 200 }, ...options } = {}) {
  const app = await renderCanvas(options);
  await app.circleBounds(lassoBounds);
  await pressButton('Ask');
  return app;
}
