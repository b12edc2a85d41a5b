import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderNewNotebook } from './editorDriver';
import { advanceTime } from './renderApp';
import { buildFlow } from '../builders/buildFlow';

/** Opens a design notebook with the frames and hotspots of `buildFlow(targetsByName)`. */
export async function renderFlow(targetsByName, options) {
  const notebook = await renderNewNotebook('design', options);
  const flow = buildFlow(targetsByName, notebook.editor.getSurface());
  act(() => {
    notebook.services.store.applyChange({ upserts: [...flow.frames, ...flow.hotspots] });
  });
  await advanceTime(20);
  return { ...notebook, ...flow };
}

/** Taps the Play screen at `point`, in window coordinates. */
export async function tapInPlay(point) {
  act(() => fireGestureHandler(getByGestureTestId('play-tap'), [{ ...point, state: State.ACTIVE }]));
  await advanceTime(20);
}

/** Follows the link to `targetName` in Play, as a screen reader does. */
export async function followLink(targetName) {
  const link = await screen.findByRole('link', { name: `Go to ${targetName}` });
  act(() => link.props.onAccessibilityAction());
  await advanceTime(20);
}
