import { act, fireEvent, screen } from '@testing-library/react-native';

import { SurfaceThumbnail } from '../../../components/SurfaceThumbnail';
import { BACK_TARGET } from '../../../model/prototype/hotspots';
import { buildStroke } from '../../../test/builders/recordBuilders';
import { advanceTime, pressButton } from '../../../test/drivers/renderApp';
import { renderFlow } from '../../../test/drivers/renderFlow';
import { renderLinkedFrames } from '../../../test/drivers/renderLinkedFrames';

async function openTargetPicker(targetsByName) {
  const notebook = await renderFlow(targetsByName);
  await pressButton('Link');
  await notebook.dragPointer([[250, 600]]);
  return notebook;
}

async function selectFirstHotspot() {
  const notebook = await renderFlow({ Home: ['Detail', 'Search'], Detail: [], Search: [] });
  act(() => notebook.editor.selectItems([notebook.hotspots[0].id]));
  return notebook;
}

async function tapHotspotWithLinkTool() {
  const notebook = await renderLinkedFrames();
  await notebook.dragPointer([[100, 75]]);
  return notebook;
}

function typeInPicker(text) {
  fireEvent.changeText(screen.getByLabelText('Find a frame, or name a new one'), text);
}

test('choosing Back makes a hotspot without a target frame', async () => {
  const { getItems } = await openTargetPicker({ Home: [] });

  await pressButton('Back');

  expect(getItems('hotspot')).toMatchObject([{ targetFrameId: BACK_TARGET }]);
});

test('linking to a copy of this frame copies its ink', async () => {
  const { session, frames, getItems } = await openTargetPicker({ Home: [] });
  act(() => {
    session.commitChange({ upserts: [buildStroke(frames[0])] });
  });

  await pressButton('Copy of this');

  expect(session.getItems(getItems('hotspot')[0].targetFrameId)).toMatchObject([{ type: 'stroke' }]);
});

test('typing in the target picker filters the frames, ignoring case and outer spaces', async () => {
  await openTargetPicker({ Home: [], Detail: [], Search: [] });

  typeInPicker(' sEa ');

  expect(screen.getByRole('button', { name: 'Search' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Detail' })).toBeNull();
});

test('a name over the limit creates no frame and says why', async () => {
  const { session } = await openTargetPicker({ Home: [] });
  typeInPicker('x'.repeat(61));

  await pressButton('New frame');

  expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
  expect(session.getRecords('frame')).toHaveLength(1);
});

test('the strip and the target picker mount only some of 200 thumbnails', async () => {
  await openTargetPicker(
    Object.fromEntries(Array.from({ length: 200 }, (_, index) => [`Frame ${index}`, []])),
  );
  await advanceTime(500);

  expect(screen.UNSAFE_getAllByType(SurfaceThumbnail).length).toBeLessThan(80);
});

test('a new transition is kept when the sheet closes without a new target', async () => {
  const { session, hotspots } = await selectFirstHotspot();
  await pressButton('Edit link');

  await pressButton('Fade', 'tab');
  await pressButton('Close');

  expect(session.getRecord(hotspots[0].id)).toMatchObject({ ...hotspots[0], transition: 'fade' });
});

test('a selected hotspot opens its target in the editor', async () => {
  const { editor } = await selectFirstHotspot();

  await pressButton('Open linked frame');

  expect(editor.getSurface().name).toBe('Detail');
});

test('the area stays visible while its target is chosen', async () => {
  const { editor, dragPointer } = await renderFlow({ Home: [] });
  const [showPreview, clearPreview] = ['showPreview', 'clearPreview'].map((name) =>
    jest.spyOn(editor.layers, name),
  );
  await pressButton('Link');

  await dragPointer([[250, 600]]);

  expect(showPreview.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    clearPreview.mock.invocationCallOrder.at(-1),
  );
});

describe('with a hotspot that the Link tool selected', () => {
  test('a drag on it moves it', async () => {
    const { dragPointer, getItems } = await tapHotspotWithLinkTool();

    await dragPointer([
      [100, 75],
      [100, 275],
    ]);

    expect(getItems('hotspot')).toMatchObject([{ bounds: { x: 50, y: 250 } }]);
  });

  test('a drag elsewhere adds another hotspot', async () => {
    const { dragPointer, getItems } = await tapHotspotWithLinkTool();

    await dragPointer([
      [50, 400],
      [150, 450],
    ]);
    await pressButton('New frame');

    expect(getItems('hotspot')).toHaveLength(2);
  });

  test('a tap elsewhere only clears the selection', async () => {
    const { editor, dragPointer } = await tapHotspotWithLinkTool();

    await dragPointer([[250, 600]]);

    expect(editor.getSelectedItems()).toEqual([]);
    expect(screen.queryByText('Link to')).toBeNull();
  });
});

test("the Link tool's hint is hidden for as long as a toast is shown", async () => {
  const { editor } = await renderFlow({ Home: [] });
  await pressButton('Link');

  act(() => editor.overlays.showToast('Copied'));

  expect(screen.queryByText('Tap or drag over a button to link it')).toBeNull();
  await advanceTime(5000);
  expect(screen.getByText('Tap or drag over a button to link it')).toBeOnTheScreen();
});
