import { buildFrame, buildStroke } from '../../../test/builders/recordBuilders';
import { openTestNotebook } from '../../../test/drivers/openTestNotebook';
import { installFakeTimers } from '../../../test/installFakeTimers';
import { createTestRenderer, rasterizeDrawing } from '../../../test/pixels';
import { LIGHT_COLORS } from '../../../theme/colors';
import { createFramePictureCache, MAX_PICTURE_COUNT } from '../createFramePictureCache';
import { DISPOSAL_DELAY_MS } from '../schedulePictureDisposal';

beforeEach(installFakeTimers);

/** Returns a cache that holds the picture of `frame`, and enough `otherFrames` to fill it. */
async function openCache() {
  const { store, session, surface: frame } = await openTestNotebook();
  const otherFrames = Array.from({ length: MAX_PICTURE_COUNT }, () =>
    buildFrame({ notebookId: frame.notebookId }),
  );
  session.commitChange({ upserts: otherFrames });
  const cache = createFramePictureCache({
    store,
    renderer: await createTestRenderer(),
    colors: LIGHT_COLORS,
  });
  await cache.loadPicture(frame);
  return {
    cache,
    session,
    frame,
    otherFrames,
    disposePicture: jest.spyOn(cache.getPicture(frame.id), 'dispose'),
  };
}

test('a full cache evicts and disposes the least recently used picture', async () => {
  const { cache, frame, otherFrames, disposePicture } = await openCache();

  for (const otherFrame of otherFrames) await cache.loadPicture(otherFrame);
  jest.advanceTimersByTime(DISPOSAL_DELAY_MS);

  expect(cache.getPicture(frame.id)).toBeNull();
  expect(disposePicture).toHaveBeenCalledTimes(1);
});

test('prefetching any number of frames keeps the picture on screen', async () => {
  const { cache, frame, otherFrames } = await openCache();

  await cache.prefetchPictures(otherFrames);

  expect(cache.getPicture(otherFrames[0].id)).not.toBeNull();
  expect(cache.getPicture(frame.id)).not.toBeNull();
});

test('clear disposes the pictures after the disposal delay', async () => {
  const { cache, disposePicture } = await openCache();

  cache.clear();

  expect(disposePicture).not.toHaveBeenCalled();
  jest.advanceTimersByTime(DISPOSAL_DELAY_MS);
  expect(disposePicture).toHaveBeenCalledTimes(1);
});

test('a picture that finishes recording after clear is not kept', async () => {
  const { cache, otherFrames } = await openCache();
  const loading = cache.loadPicture(otherFrames[0]);

  cache.clear();
  await loading;

  expect(cache.getPicture(otherFrames[0].id)).toBeNull();
});

test('an invalidated frame is recorded again with its new stroke', async () => {
  const { cache, session, frame } = await openCache();
  const stroke = buildStroke(frame, { width: 8 });
  session.commitChange({ upserts: [stroke] });

  cache.invalidateRecords([stroke]);
  await cache.loadPicture(frame);

  const { getPixel } = rasterizeDrawing((canvas) => canvas.drawPicture(cache.getPicture(frame.id)));
  expect(getPixel(70, 20)).toEqual([0x1a, 0x1a, 0x1a, 0xff]);
});
