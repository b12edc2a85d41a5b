import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { createRun, recordTap } from '../../../model/usability/runs';
import { buildFrame, buildStroke } from '../../../test/builders';
import { deferNextCall, failNextCall, getModelMock, signInAs } from '../../../test/cloudDriver';
import { renderNewNotebook } from '../../../test/editorDriver';
import { buildItem } from '../../../test/itemBuilders';
import { advanceTime, pressAndSettle, pressButton, SETTLE_DURATION_MS } from '../../../test/renderApp';

const PIN_NAME = /^Mentor question/;

const queryPins = () => screen.queryAllByRole('button', { name: PIN_NAME });

async function sendCritique(label = 'Critique frames') {
  await pressAndSettle(label);
  await pressAndSettle('Send · 3 credits');
}

/** Opens a notebook with a stroke on its first surface, and with `extraFrameCount` more frames. */
async function openSketch({ kind = 'design', planId = 'pro', extraFrameCount = 0 } = {}) {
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

async function openSheet(options) {
  const app = await openSketch(options);
  await pressAndSettle('Mentor');
  return app;
}

async function openSketchWithNote(options) {
  const app = await openSketch(options);
  await app.saveRecords(buildItem('mentorNote', app.surface, { text: 'Why here?' }));
  return app;
}

async function openCallout(options) {
  const app = await openSketchWithNote(options);
  await pressAndSettle(PIN_NAME);
  return app;
}

test('a pin follows a pan of the page', async () => {
  const { editor } = await openSketchWithNote({ kind: 'canvas' });
  const getPinX = () => getAnimatedStyle(screen.getByTestId('mentor-pin')).transform[0].translateX;
  const initialX = getPinX();

  act(() => editor.view.viewport.set((viewport) => ({ ...viewport, x: viewport.x + 40 })));
  await advanceTime(SETTLE_DURATION_MS);

  expect(getPinX()).toBeCloseTo(initialX + 40);
});

describe('a critique', () => {
  test.each([
    ['design', 'trial', 'Critique frames'],
    ['canvas', 'pro', 'Critique notes'],
  ])('of a %s notebook on the %s plan adds a pin and nothing else', async (kind, planId, label) => {
    const app = await openSheet({ kind, planId });

    await sendCritique(label);
    await pressAndSettle('Close');

    expect(app.session.getItems(app.surface.id).map(({ type }) => type)).toEqual(['stroke', 'mentorNote']);
    expect(queryPins()).toHaveLength(1);
    expect(app.getUsedCredits()).toBe(3);
  });

  test('sends only the open frame by default', async () => {
    const app = await openSheet({ extraFrameCount: 2 });

    await sendCritique();

    expect(app.getSentSurfaces()).toMatchObject([{ name: 'Frame 1' }]);
  });

  test('of more frames than fit lets the user choose', async () => {
    const app = await openSheet({ extraFrameCount: 30 });

    await pressAndSettle('All 31 frames', 'tab');
    expect(screen.getByText('The mentor reads up to 30 of your 31 frames at a time.')).toBeOnTheScreen();
    await pressButton('Frame 3', 'checkbox');
    await pressButton('Frame 1', 'checkbox');
    await pressAndSettle('Use 2 frames');
    await sendCritique();

    expect(app.getSentSurfaces()).toMatchObject([{ name: 'Frame 1' }, { name: 'Frame 3' }]);
  });

  test('of an empty frame is refused without a request', async () => {
    const app = await openSketch({ extraFrameCount: 1 });
    await pressAndSettle('Frame 2');
    await pressAndSettle('Mentor');

    await pressAndSettle('Critique frames');

    expect(screen.getByText('Nothing to critique yet')).toBeOnTheScreen();
    expect(app.adapters.firebase.callFunction).not.toHaveBeenCalled();
  });

  test('shows missed taps and earlier replies in the consent sheet', async () => {
    const { surface, saveRecords } = await openSheet();
    const run = recordTap(createRun({ text: 'Add a plant', startFrame: surface }, 0), { x: 9, y: 9 }, false);
    await saveRecords(
      run,
      buildItem('mentorNote', surface, { text: 'Why?', reply: 'For reach.', status: 'checked' }),
    );

    await pressAndSettle('Critique again');

    expect(screen.getByText('1 missed tap during “Add a plant”')).toBeOnTheScreen();
    expect(screen.getByText('Why? (checked) You: For reach.')).toBeOnTheScreen();
  });

  test('whose reply has strokes is rejected by the app', async () => {
    const app = await openSheet();
    const { callFunction } = app.adapters.firebase;
    const callServer = callFunction.getMockImplementation();
    callFunction.mockImplementationOnce(async (name, data) => {
      const result = await callServer(name, data);
      return { ...result, reply: { ...result.reply, strokes: [] } };
    });

    await sendCritique();

    expect(screen.getByText('The answer wasn’t usable')).toBeOnTheScreen();
    expect(app.getNotes()).toEqual([]);
  });

  test('without questions says so', async () => {
    failNextCall(await openSheet(), 'critique', 'no-result');

    await sendCritique();

    expect(screen.getByText('No new questions')).toBeOnTheScreen();
  });

  test('that is cancelled pins nothing', async () => {
    const app = await openSheet();
    const finishCall = deferNextCall(app, 'critique');
    await sendCritique();

    await pressAndSettle('Cancel');
    await finishCall();

    expect(app.getNotes()).toEqual([]);
  });
});

describe('a callout', () => {
  test('saves a reply', async () => {
    const { getNotes } = await openCallout();
    await pressAndSettle('Reply');

    fireEvent.changeText(screen.getByLabelText('Your reply'), ' For reach. ');
    await pressAndSettle('Save reply');

    expect(getNotes()).toMatchObject([{ reply: 'For reach.', status: 'open' }]);
  });

  test('asks before it discards a typed reply', async () => {
    await openCallout();
    await pressAndSettle('Reply');

    fireEvent.changeText(screen.getByLabelText('Your reply'), 'For reach.');
    await pressAndSettle('Close');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test('marks its question as checked, which removes the pin', async () => {
    const { getNotes } = await openCallout();

    await pressButton('Checked');
    await pressButton('Close question');

    expect(getNotes()).toMatchObject([{ status: 'checked' }]);
    expect(queryPins()).toHaveLength(0);
  });

  test('dismisses its question, which the sheet can bring back', async () => {
    const { getNotes } = await openCallout();

    await pressButton('Dismiss');
    expect(queryPins()).toHaveLength(0);
    await pressAndSettle('Mentor');
    await pressButton('Bring back 1 dismissed question');

    expect(getNotes()).toMatchObject([{ status: 'open' }]);
  });

  test('steps to a question on another frame', async () => {
    const { editor, extraFrames, saveRecords } = await openCallout({ extraFrameCount: 1 });
    await saveRecords(buildItem('mentorNote', extraFrames[0], { text: 'What next?' }));

    await pressAndSettle('Next question');

    expect(editor.getSurface().name).toBe('Frame 2');
    expect(screen.getByTestId('mentor-callout')).toHaveTextContent(/What next\?/);
  });

  test.each([
    ['a tap, which leaves no dot', [[300, 600]], 1],
    [
      'a stroke, which is kept',
      [
        [300, 600],
        [340, 700],
      ],
      2,
    ],
  ])('closes on %s', async (description, positions, expectedStrokeCount) => {
    const { dragPointer, getItems } = await openCallout();

    await dragPointer(positions);

    expect(screen.queryByTestId('mentor-callout')).toBeNull();
    expect(getItems('stroke')).toHaveLength(expectedStrokeCount);
  });
});

test('the sheet jumps to a checked question', async () => {
  await openSketchWithNote();
  await pressAndSettle('Mentor');
  await pressButton('Question 1 checked', 'checkbox');

  await pressAndSettle(/Why here\?/);

  expect(screen.getByTestId('mentor-callout')).toHaveTextContent(/Mentor · Checked.*Why here\?/);
});

test('the frame strip counts only open questions', async () => {
  const { surface, saveRecords } = await openSketch();

  await saveRecords(
    ...['open', 'open', 'checked', 'dismissed'].map((status) => buildItem('mentorNote', surface, { status })),
  );

  expect(screen.getByRole('button', { name: 'Frame 1, start frame' })).toHaveProp(
    'accessibilityHint',
    '2 questions to check',
  );
});

test('hiding removes the pins and changes no record', async () => {
  const { getNotes } = await openSketchWithNote({ planId: 'free' });
  const expectedNotes = getNotes();
  await pressAndSettle('Mentor');

  await pressButton('Hide mentor notes', 'switch');
  await pressAndSettle('Close');

  expect(queryPins()).toHaveLength(0);
  expect(getNotes()).toEqual(expectedNotes);
});

test.each([
  [
    'Eraser',
    [
      [80, 90],
      [160, 90],
    ],
  ],
  [
    'Select',
    [
      [60, 50],
      [200, 50],
      [200, 150],
      [60, 150],
      [60, 50],
    ],
  ],
])('the %s tool leaves a pin alone', async (toolName, positions) => {
  const { editor, dragPointer } = await openSketchWithNote();
  await pressButton(toolName);

  await dragPointer(positions);

  expect(queryPins()).toHaveLength(1);
  expect(editor.getSelectedItems()).toEqual([]);
});
