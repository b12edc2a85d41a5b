import { buildStroke } from '../../../test/builders/recordBuilders';
import { openTestNotebook } from '../../../test/drivers/openTestNotebook';
import { createTestRenderer, rasterizeDrawing } from '../../../test/pixels';
import { LIGHT_COLORS } from '../../../theme/colors';
import { createScene } from '../../notebook/createScene';
import { createSceneCompositor } from '../createSceneCompositor';

const VIEW_BOUNDS = { x: 0, y: 0, w: 600, h: 600 };

/** Opens a canvas with one highlighter stroke along y = 100 that crosses the tile edge at x = 256. */
async function openCompositor() {
  const { session, surface } = await openTestNotebook({ kind: 'canvas' });
  const stroke = buildStroke(surface, {
    tool: 'highlighter',
    width: 20,
    positions: [
      [200, 100],
      [300, 100],
    ],
  });
  session.commitChange({ upserts: [stroke] });
  const renderer = await createTestRenderer();
  const drawContext = renderer.createDrawContext(session, LIGHT_COLORS);
  const compositor = createSceneCompositor({
    scene: createScene(session, surface.id),
    renderer,
    drawContext,
    allowsBitmaps: true,
    onInvalidate() {},
  });
  compositor.setView(VIEW_BOUNDS, 1);
  compositor.buildTiles(Infinity);
  const rasterizeScene = () =>
    rasterizeDrawing((canvas) => canvas.drawPicture(compositor.composePicture()), 600);
  return { session, surface, stroke, renderer, compositor, rasterizeScene };
}

/** Runs `callback` with a clock that advances 1 ms at each reading. */
function runWithSteppedClock(callback) {
  let time = 0;
  const clockSpy = jest.spyOn(performance, 'now').mockImplementation(() => (time += 1));
  callback();
  clockSpy.mockRestore();
}

/** Adds several batches of strokes to the first tile, at y = 10, 20 and so on, and zooms out to unbuilt bitmap tiles. */
function zoomOutOverStrokes({ session, surface, compositor }) {
  const strokes = Array.from({ length: 50 }, (_, index) =>
    buildStroke(surface, { order: index, positions: [20, 80].map((x) => [x, 10 + index * 10]) }),
  );
  session.commitChange({ upserts: strokes });
  compositor.setView({ x: 0, y: 0, w: 400, h: 400 }, 0.25);
  return strokes;
}

test('translucent ink has no seam at a tile edge', async () => {
  const { getAlpha } = (await openCompositor()).rasterizeScene();

  expect([255, 256].map((x) => getAlpha(x, 100) / getAlpha(220, 100))).toEqual([1, 1]);
});

test('a new stroke is the only item compiled for the next picture', async () => {
  const { session, surface, renderer, compositor } = await openCompositor();
  jest.spyOn(renderer, 'compileCommands');

  session.commitChange({ upserts: [buildStroke(surface)] });
  compositor.rebuildEditedTiles();

  expect(renderer.compileCommands).toHaveBeenCalledTimes(1);
});

test('an undone stroke leaves every tile that showed it', async () => {
  const { session, compositor, rasterizeScene } = await openCompositor();

  session.undo();
  compositor.rebuildEditedTiles();

  const { getAlpha } = rasterizeScene();
  expect([getAlpha(220, 100), getAlpha(280, 100)]).toEqual([0, 0]);
});

test('a hidden item is not drawn', async () => {
  const { stroke, compositor, rasterizeScene } = await openCompositor();

  compositor.setItemOpacities(new Map([[stroke.id, 0]]));
  compositor.rebuildEditedTiles();

  expect(rasterizeScene().getAlpha(220, 100)).toBe(0);
});

test('ink stays visible while the tiles of a new zoom level are not built yet', async () => {
  const { compositor, rasterizeScene } = await openCompositor();

  compositor.setView(VIEW_BOUNDS, 0.25);

  expect(rasterizeScene().getAlpha(220, 100)).toBeGreaterThan(0);
});

test('bitmap tiles show ink at its position', async () => {
  const { compositor, rasterizeScene } = await openCompositor();

  compositor.setView(VIEW_BOUNDS, 0.25);
  compositor.buildTiles(Infinity);

  const { getAlpha } = rasterizeScene();
  expect([getAlpha(220, 100) > 0, getAlpha(220, 130) > 0]).toEqual([true, false]);
});

test('a pan that outruns the tiles shows a draft of the ink', async () => {
  const { session, surface, compositor } = await openCompositor();
  session.commitChange({
    upserts: [
      buildStroke(surface, {
        positions: [
          [5050, 100],
          [5100, 100],
        ],
      }),
    ],
  });
  compositor.setView({ ...VIEW_BOUNDS, x: 5000 }, 1);

  runWithSteppedClock(() => {
    while (!compositor.isViewCovered()) compositor.buildTiles(2, { isMoving: true });
  });

  const { getAlpha } = rasterizeDrawing((canvas) => {
    canvas.translate(-5000, 0);
    canvas.drawPicture(compositor.composePicture());
  });
  expect(compositor.isViewComplete()).toBe(false);
  expect(getAlpha(75, 100)).toBe(255);
});

test('a tile that is built over several frames shows all of its items', async () => {
  const context = await openCompositor();
  const strokes = zoomOutOverStrokes(context);

  runWithSteppedClock(() => {
    while (!context.compositor.isViewComplete()) context.compositor.buildTiles(3);
  });

  const { getAlpha } = context.rasterizeScene();
  expect(strokes.filter((_, index) => getAlpha(50, 10 + index * 10) === 0)).toEqual([]);
});

test('an item that is deleted while its tile is half built does not appear', async () => {
  const context = await openCompositor();
  const [firstStroke] = zoomOutOverStrokes(context);
  runWithSteppedClock(() => context.compositor.buildTiles(5));

  context.session.commitChange({ deletions: [firstStroke] });
  context.compositor.buildTiles(Infinity);

  expect(context.rasterizeScene().getAlpha(50, 10)).toBe(0);
});
