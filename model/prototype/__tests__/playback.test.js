import { BACK_TARGET } from '../hotspots';
import { followHotspot, getPresentFrameId, removeMissingFrames, startPlayback } from '../playback';
import { getTransitionLayers } from '../transitions';

const BACK_HOTSPOT = { targetFrameId: BACK_TARGET, transition: 'instant' };

function playThrough(firstFrameId, ...frameIds) {
  return frameIds.reduce(
    (playback, targetFrameId) => followHotspot(playback, { targetFrameId, transition: 'slideUp' }),
    startPlayback(firstFrameId),
  );
}

test.each(['search', 'profile'])('a Back hotspot returns to %s when that frame came before', (frameId) => {
  expect(getPresentFrameId(followHotspot(playThrough('home', frameId, 'detail'), BACK_HOTSPOT))).toBe(
    frameId,
  );
});

test('a Back hotspot reverses the transition that opened its frame', () => {
  expect(followHotspot(playThrough('home', 'detail'), BACK_HOTSPOT).lastMove).toEqual({
    fromFrameId: 'detail',
    transition: 'slideUp',
    isReverse: true,
  });
});

test('a Back hotspot on the first frame changes nothing', () => {
  const playback = playThrough('home');

  expect(followHotspot(playback, BACK_HOTSPOT)).toBe(playback);
});

test('deleting the present frame shows the one before it', () => {
  const playback = removeMissingFrames(
    playThrough('home', 'list', 'detail'),
    (id) => id !== 'detail',
    'home',
  );

  expect(getPresentFrameId(playback)).toBe('list');
});

test('deleting every visited frame shows the fallback frame', () => {
  expect(getPresentFrameId(removeMissingFrames(playThrough('home'), () => false, 'other'))).toBe('other');
});

test.each([
  ['push', { x: 200, y: 0, opacity: 1 }],
  ['slideUp', { x: 0, y: 400, opacity: 1 }],
  ['fade', { x: 0, y: 0, opacity: 0.5 }],
])('halfway through %s, the opened frame is at %j', (transition, expectedLayer) => {
  expect(getTransitionLayers(transition, 0.5, { w: 400, h: 800 }).upper).toEqual(expectedLayer);
});
