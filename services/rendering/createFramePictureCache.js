import { drawSurface } from './drawSurface';
import { beginPicture } from './skiaCanvas';
import { getSurfaceBounds } from '../../model/records/surfaceTypes';

/** Records one picture per frame for Play, so that a frame recorded ahead of a tap shows at once. */
export function createFramePictureCache({ renderer, session, colors }) {
  const recordings = new Map();
  const pictures = new Map();

  async function recordFrame(frame) {
    const recording = beginPicture();
    await drawSurface(recording.canvas, {
      renderer,
      session,
      surface: frame,
      bounds: getSurfaceBounds(frame),
      colors,
    });
    pictures.set(frame.id, recording.finish());
  }

  return {
    /** Returns the picture of a frame whose `loadPicture` has resolved. */
    getPicture: (frame) => pictures.get(frame.id),
    loadPicture(frame) {
      if (!recordings.has(frame.id)) recordings.set(frame.id, recordFrame(frame));
      return recordings.get(frame.id);
    },
  };
}
