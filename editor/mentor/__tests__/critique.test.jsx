import { screen } from '@testing-library/react-native';

import { createRun, recordTap } from '../../../model/usability/runs';
import { buildItem } from '../../../test/builders/itemBuilders';
import { deferNextCall, failNextCall } from '../../../test/drivers/cloudDriver';
import { openSketch, queryPins } from '../../../test/drivers/mentorDriver';
import { pressAndSettle, pressButton } from '../../../test/drivers/renderApp';

async function openSheet(options) {
  const app = await openSketch(options);
  await pressAndSettle('Mentor');
  return app;
}

async function sendCritique(label = 'Critique frames') {
  await pressAndSettle(label);
  await pressAndSettle('Send · 3 credits');
}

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
