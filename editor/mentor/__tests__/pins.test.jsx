import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { buildItem } from '../../../test/builders/itemBuilders';
import { openSketch, PIN_NAME, queryPins } from '../../../test/drivers/mentorDriver';
import {
  advanceTime,
  pressAndSettle,
  pressButton,
  SETTLE_DURATION_MS,
} from '../../../test/drivers/renderApp';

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
