import { act, fireEvent, screen } from '@testing-library/react-native';

import { createReorderChange } from '../../../model/records/ordering';
import { renderNewNotebook } from '../../../test/drivers/editorDriver';
import { advanceTime, pressAndSettle, pressButton } from '../../../test/drivers/renderApp';
import { renderFlow } from '../../../test/drivers/renderFlow';
import { renderLinkedFrames } from '../../../test/drivers/renderLinkedFrames';

test('linking to a new frame is one undo step', async () => {
  const { session } = await renderLinkedFrames();

  await pressButton('Undo');

  expect([session.getRecords('frame').length, session.getRecords('hotspot').length]).toEqual([1, 0]);
});

test('the target picker does not offer the frame that the link is on', async () => {
  const { dragPointer } = await renderLinkedFrames();

  await dragPointer([
    [50, 400],
    [150, 450],
  ]);

  expect(screen.getByRole('button', { name: 'Frame 2' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Frame 1/ })).toBeNull();
});

test('a tablet frame is 820×1180', async () => {
  const { editor } = await renderLinkedFrames();

  await pressButton('Add frame');
  await pressButton(/Tablet/);

  expect(editor.getSurface()).toMatchObject({ device: 'tablet', width: 820, height: 1180 });
});

test('cancelling the deletion warning keeps the frame', async () => {
  const { session } = await renderLinkedFrames();
  await pressButton('Frame 2');
  await pressButton('Frame 2');
  await pressButton('Delete frame');
  expect(screen.getByText(/1 link points to this frame/)).toBeOnTheScreen();

  await pressButton('Cancel');

  expect(session.getRecords('frame')).toHaveLength(2);
});

test('Play is disabled once the last frame is deleted', async () => {
  await renderLinkedFrames();

  for (const name of ['Frame 1, start frame', 'Frame 2, start frame']) {
    await pressButton(name);
    await pressButton('Delete frame');
    await advanceTime(500);
  }

  expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
});

test('a screen reader can reorder frames without dragging', async () => {
  const { session } = await renderLinkedFrames();
  await pressButton('More');
  await pressButton('All frames');

  fireEvent(screen.getByRole('button', { name: 'Frame 2' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveEarlier' },
  });

  expect(session.getRecords('frame').map(({ name }) => name)).toEqual(['Frame 2', 'Frame 1']);
});

test('one tap hides the frame strip, and one shows it again', async () => {
  await renderLinkedFrames();

  await pressButton('Hide frames');
  expect(screen.queryByRole('button', { name: 'Frame 2' })).toBeNull();

  await pressButton('Show frames');
  expect(screen.getByRole('button', { name: 'Frame 2' })).toBeOnTheScreen();
});

test('the frame grid opens with its first tiles and then mounts the rest', async () => {
  await renderFlow(Object.fromEntries(Array.from({ length: 30 }, (_, index) => [`Step ${index + 1}`, []])));

  await pressButton('More');
  await pressButton('All frames');
  expect(screen.queryByLabelText('Step 30')).toBeNull();

  await advanceTime(500);
  expect(screen.getByLabelText('Step 30')).toBeOnTheScreen();
});

describe('the thumbnails of a grid of 60 frames', () => {
  /** `listRequestedNames()` returns the names of the frames whose thumbnail was requested. */
  async function renderGrid() {
    const { services, session } = await renderFlow(
      Object.fromEntries(Array.from({ length: 60 }, (_, index) => [`Step ${index + 1}`, []])),
    );
    await advanceTime(1000);
    const getUri = jest.spyOn(services.thumbnails, 'getUri').mockResolvedValue(null);
    await pressButton('More');
    await pressButton('All frames');
    await screen.findByLabelText('Step 60', {}, { timeout: 2000, interval: 400 });
    return {
      listRequestedNames: () => getUri.mock.calls.map(([{ surfaceId }]) => session.getRecord(surfaceId).name),
    };
  }

  test('are not requested far below the view', async () => {
    const { listRequestedNames } = await renderGrid();

    expect(listRequestedNames()).toContain('Step 12');
    expect(listRequestedNames()).not.toContain('Step 30');
  });

  test('are requested for the rows in view after a scroll, without those that it skipped', async () => {
    const { listRequestedNames } = await renderGrid();

    fireEvent.scroll(screen.getByLabelText('Step 60'), { nativeEvent: { contentOffset: { y: 2120 } } });
    await advanceTime();

    expect(listRequestedNames()).toContain('Step 60');
    expect(listRequestedNames()).not.toContain('Step 30');
  });
});

test('a notebook reopens on the frame that was last open', async () => {
  await renderLinkedFrames();
  await pressButton('Frame 2');
  await pressButton('Back');

  await pressButton(/^Untitled design, Design/);

  expect(await screen.findByText('Frame 2 · 2 of 2')).toBeOnTheScreen();
});

test('a new notebook says how to begin until its first stroke', async () => {
  const { dragPointer } = await renderNewNotebook('design');
  expect(screen.getByText('Sketch a screen')).toBeOnTheScreen();

  await dragPointer([
    [50, 50],
    [150, 100],
  ]);

  expect(screen.queryByText('Sketch a screen')).toBeNull();
});

describe('after the open frame is moved from first to last', () => {
  async function moveOpenFrame() {
    const { session, frames } = await renderFlow({ Home: [], Detail: [], Search: [] });
    await act(async () => session.commitChange(createReorderChange(session.getRecords('frame'), 0, 2)));
    return { session, frame: session.getRecord(frames[0].id) };
  }

  test('it stays open', async () => {
    await moveOpenFrame();

    expect(screen.getByText('Home · 3 of 3')).toBeOnTheScreen();
  });

  test('deleting it opens its new neighbor', async () => {
    const { session, frame } = await moveOpenFrame();

    await act(() => session.deleteSurface(frame));

    expect(screen.getByText('Search · 2 of 2')).toBeOnTheScreen();
  });
});

test('the frame that replaced a deleted one stays open when an earlier frame is deleted', async () => {
  const { editor, session, framesByName } = await renderFlow({ A: [], B: [], C: [], D: [] });
  await pressAndSettle('B');
  await act(() => session.deleteSurface(framesByName.B));

  await act(() => session.deleteSurface(framesByName.A));
  await advanceTime(20);

  expect(editor.getSurface().name).toBe('C');
});
