import { act, fireEvent, screen } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';

import { advanceTime, pressButton, renderApp } from './renderApp';
import { EditorView } from '../../editor/components/EditorView';
import { toViewPoint } from '../../model/geometry/viewport';
import { isolateWorklet } from '../worklets';

const HANDLER_NAMES = {
  down: 'onTouchesDown',
  move: 'onTouchesMove',
  up: 'onTouchesUp',
  cancel: 'onTouchesCancelled',
};
const POINTER_TYPES = { finger: PointerType.TOUCH, stylus: PointerType.STYLUS };

/** Gives the editor on screen a size, and returns it with functions that send it touches in surface coordinates. */
export async function attachEditor() {
  fireEvent(await screen.findByTestId('editor'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  await advanceTime(20);
  const { editor } = screen.UNSAFE_getByType(EditorView).props;
  const handlers = Object.fromEntries(
    Object.entries(HANDLER_NAMES).map(([phase, name]) => [
      phase,
      isolateWorklet(editor.input.gesture.handlers[name]),
    ]),
  );

  /** Runs the gesture's real worklet in an isolated runtime. */
  function sendTouch(phase, [x, y], { id = 0, pointerType = 'finger' } = {}) {
    const changedTouches = [{ id, ...toViewPoint(editor.view.getViewport(), { x, y }) }];
    act(() => handlers[phase]({ changedTouches, pointerType: POINTER_TYPES[pointerType] }));
  }

  /** Presses at the first of `positions`, moves through the rest and lifts. One position is a tap. */
  async function dragPointer(positions, pointer) {
    positions.forEach((position, index) => sendTouch(index === 0 ? 'down' : 'move', position, pointer));
    sendTouch('up', positions.at(-1), pointer);
    await advanceTime(20);
  }

  function getItems(type) {
    return editor.session.getItems(editor.getSurface().id).filter((item) => item.type === type);
  }

  return { editor, session: editor.session, sendTouch, dragPointer, getItems };
}

/** Starts the app, creates a notebook of `kind` through the Library and attaches to its editor. */
export async function renderNewNotebook(kind, options) {
  const app = await renderApp(options);
  await pressButton(`New ${kind} notebook`);
  return { ...app, ...(await attachEditor()) };
}

/** Kills the app, starts it again on the same `adapters` and opens the notebook whose card matches `cardName`. */
export async function restartInNotebook(adapters, cardName) {
  screen.unmount();
  jest.clearAllTimers();
  const app = await renderApp({ adapters });
  await pressButton(cardName);
  return { ...app, ...(await attachEditor()) };
}
