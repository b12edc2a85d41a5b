import { buildFrame } from '../../../test/builders/recordBuilders';
import { createFrame, createStartFrameChange, findStartFrame } from '../frames';

test('the first frame is the start frame by default', () => {
  const frames = [buildFrame(), buildFrame()];

  expect(findStartFrame(frames)).toBe(frames[0]);
});

test('the lowest id settles two marked start frames', () => {
  const frames = [buildFrame({ id: 'b', isStart: true }), buildFrame({ id: 'a', isStart: true })];

  expect(findStartFrame(frames).id).toBe('a');
});

test('marking a start frame unmarks the previous one', () => {
  const frames = [buildFrame({ isStart: true }), buildFrame()];

  expect(createStartFrameChange(frames, frames[1].id).upserts.map((frame) => frame.isStart)).toEqual([
    false,
    true,
  ]);
});

test('a new frame does not reuse a name', () => {
  expect(createFrame({ frames: [buildFrame({ name: 'Frame 2' })] }).name).toBe('Frame 3');
});
