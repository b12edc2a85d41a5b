import { act, screen } from '@testing-library/react-native';

import { getModelMock, signInAs } from './cloudDriver';
import { renderNewNotebook } from './editorDriver';
import { advanceTime, SETTLE_DURATION_MS } from './renderApp';
import { buildFrame, buildStroke } from '../builders/recordBuilders';

export const PIN_NAME = /^Mentor question/;

export const queryPins = () => screen.queryAllByRole('button', { name: PIN_NAME });

/** Opens a notebook with a stroke on its first surface, and with `extraFrameCount` more frames. */
export async function openSketch({ kind = 'design', planId = 'pro', extraFrameCount = 0 } = {}) {
  const app = await renderNewNotebook(kind);
  const surface = app.editor.getSurface();
  const extraFrames = Array.from({ length: extraFrameCount }, (_, index) =>
    buildFrame({
      notebookId: surface.notebookId,
      name: `Frame ${index + 2}`,
      order: index + 1,
      isStart: false,
    }),
  );
  async function saveRecords(...upserts) {
    await act(async () => app.services.store.applyChange({ upserts }));
    await advanceTime(SETTLE_DURATION_MS);
  }
  await saveRecords(buildStroke(surface), ...extraFrames);
  await signInAs(app, planId);
  return {
    ...app,
    surface,
    extraFrames,
    saveRecords,
    getNotes: () => app.session.getRecords('mentorNote'),
    getSentSurfaces: () => getModelMock(app, 'critique').mock.lastCall[0].surfaces,
    getUsedCredits: () => app.services.account.getEntitlement().cloudUsed,
  };
}
