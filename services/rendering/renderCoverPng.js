import { ClipOp, Skia } from '@shopify/react-native-skia';

import { drawSurface, loadPictureBounds } from './drawSurface';
import { renderPng, toSkiaRect } from './skiaCanvas';
import { buildRectanglePath } from '../../model/geometry/pathData';
import { findStartFrame } from '../../model/prototype/frames';
import { LIGHT_COLORS } from '../../theme/colors';

// Cover coordinates have their origin at the center of the cover.
export const COVER_BOUNDS = { x: -87, y: -75, w: 174, h: 150 };
const COVER_SCALE = 3;
const CARD_RADIUS = 6;
const ARROW_GAP = 22;

/** Draws a card of size `w` × `h` centered on (`x`, `y`); `drawContent` draws from the card's top left. */
async function drawCard({ canvas, renderer, colors }, { x = 0, y = 0, w, h, angle = 0 }, drawContent) {
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(angle, 0, 0);
  canvas.translate(-w / 2, -h / 2);
  const shadowPath = buildRectanglePath({ x: 0, y: 2, w, h }, CARD_RADIUS);
  renderer.drawCommands(canvas, [
    { kind: 'path', path: shadowPath, fill: colors.shadow, opacity: 0.14, blur: 3 },
  ]);
  canvas.clipRRect(
    Skia.RRectXY(toSkiaRect({ x: 0, y: 0, w, h }), CARD_RADIUS, CARD_RADIUS),
    ClipOp.Intersect,
    true,
  );
  await drawContent();
  canvas.restore();
}

async function drawSurfaceCard(cover, card, surface) {
  const { canvas, renderer, session, colors } = cover;
  const bounds = await loadPictureBounds(session, surface);
  const scale = Math.min(card.w / bounds.w, card.h / bounds.h, 0.6);
  await drawCard(cover, card, () => {
    canvas.drawColor(Skia.Color(colors.pageBackground));
    canvas.translate((card.w - bounds.w * scale) / 2, (card.h - bounds.h * scale) / 2);
    canvas.scale(scale, scale);
    canvas.translate(-bounds.x, -bounds.y);
    return drawSurface(canvas, {
      renderer,
      session,
      surface,
      bounds,
      colors,
      pixelSize: 1 / (scale * COVER_SCALE),
    });
  });
}

function fitFrameCard(frame, maxWidth) {
  const scale = Math.min(maxWidth / frame.width, 122 / frame.height);
  return { w: frame.width * scale, h: frame.height * scale };
}

async function drawDesignCover(cover) {
  const { canvas, renderer, session, colors } = cover;
  const frames = session.getRecords('frame');
  const startFrame = findStartFrame(frames);
  if (frames.length < 2) {
    if (startFrame) await drawSurfaceCard(cover, fitFrameCard(startFrame, 120), startFrame);
    return;
  }
  const hotspot = session
    .getRecords('hotspot')
    .find(({ frameId, targetFrameId }) => frameId === startFrame.id && targetFrameId);
  const nextFrame = hotspot
    ? session.getRecord(hotspot.targetFrameId)
    : frames.find((frame) => frame !== startFrame);
  for (const [frame, side] of [
    [startFrame, -1],
    [nextFrame, 1],
  ]) {
    const card = fitFrameCard(frame, 64);
    await drawSurfaceCard(cover, { ...card, x: (side * (card.w + ARROW_GAP)) / 2 }, frame);
  }
  if (hotspot)
    renderer.drawCommands(canvas, [
      { kind: 'path', path: 'M-5 0H5M1 -4L5 0L1 4', stroke: colors.link, strokeWidth: 1.4 },
    ]);
}

/** Draw commands of a printed page with one highlighted line, which stands for the notebook's PDF. */
function getPdfCardCommands({ w, h }) {
  const lineLengths = [58, 54, 50, 58, 56, 52, 58, 46];
  const lines = lineLengths.map((length, index) => `M12 ${18 + index * 11}h${length}`).join('');
  return [
    { kind: 'path', path: buildRectanglePath({ x: 0, y: 0, w, h }), fill: LIGHT_COLORS.background },
    {
      kind: 'path',
      path: buildRectanglePath({ x: 8, y: 46, w: 66, h: 10 }),
      fill: LIGHT_COLORS.ink.yellow,
      opacity: 0.5,
    },
    { kind: 'path', path: lines, stroke: LIGHT_COLORS.secondaryText, strokeWidth: 3.5, opacity: 0.4 },
  ];
}

async function drawStudyCover(cover) {
  const { canvas, renderer, session } = cover;
  const [page] = session.getRecords('page');
  const hasPdf = session.getRecords('pdfDoc').length > 0;
  if (hasPdf) {
    const card = { x: -30, y: -2, w: 82, h: 112, angle: -5 };
    await drawCard(cover, card, () => renderer.drawCommands(canvas, getPdfCardCommands(card)));
  }
  if (page)
    await drawSurfaceCard(cover, hasPdf ? { x: 32, y: 2, w: 79, h: 112, angle: 5 } : { w: 86, h: 122 }, page);
}

async function drawCanvasCover(cover) {
  const [page] = cover.session.getRecords('page');
  if (page) await drawSurfaceCard(cover, { w: 138, h: 114 }, page);
}

const COVER_DRAWERS = { design: drawDesignCover, study: drawStudyCover, canvas: drawCanvasCover };

/** Returns a PNG with a transparent background that shows the first frames or page of a notebook. */
export function renderCoverPng({ renderer, session, kind, colors }) {
  return renderPng(COVER_BOUNDS, COVER_SCALE, (canvas) =>
    COVER_DRAWERS[kind]({ canvas, renderer, session, colors }),
  );
}
