// A run is one participant's attempt at a task. It names its frames by id and keeps a snapshot of each,
// instead of declaring them as references, so that it outlives their deletion.
import { z } from 'zod';

import { createId } from '../../utils/createId';
import { containsPoint } from '../geometry/bounds';
import { idSchema, pointSchema, timestampSchema } from '../records/fieldSchemas';
import { frameType, getSurfaceBounds } from '../records/surfaceTypes';

export const MAX_TASK_LENGTH = 200;
/** The whole run is saved after each tap, so its size is limited. */
export const MAX_TAP_COUNT = 300;

const durationSchema = z.number().nonnegative();
const eventFields = { frameId: idSchema, elapsedMs: durationSchema };
const frameSnapshotSchema = z
  .object({ id: idSchema, ...frameType.fields })
  .pick({ id: true, name: true, width: true, height: true });

export const usabilityTestRunType = {
  type: 'usabilityTestRun',
  fields: {
    notebookId: idSchema,
    task: z.object({
      text: z.string().min(1).max(MAX_TASK_LENGTH),
      startFrameId: idSchema,
      goalFrameId: idSchema.nullable(),
    }),
    frameSnapshots: z.array(frameSnapshotSchema),
    startedAt: timestampSchema,
    durationMs: durationSchema,
    /** Each frame that was shown, from the start frame on. */
    path: z.array(z.object(eventFields)).min(1),
    /** In frame coordinates. */
    taps: z.array(pointSchema.extend({ ...eventFields, isHit: z.boolean() })),
  },
};

/** Returns a run of the task `text` that starts at time `now`. `goalFrame` is optional. */
export function createRun({ text, startFrame, goalFrame }, now) {
  return {
    id: createId(),
    type: 'usabilityTestRun',
    notebookId: startFrame.notebookId,
    task: { text, startFrameId: startFrame.id, goalFrameId: goalFrame?.id ?? null },
    frameSnapshots: [startFrame, goalFrame].filter(Boolean).map((frame) => frameSnapshotSchema.parse(frame)),
    startedAt: now,
    durationMs: 0,
    path: [{ frameId: startFrame.id, elapsedMs: 0 }],
    taps: [],
  };
}

export function getLastFrameId(run) {
  return run.path.at(-1).frameId;
}

export function hasReachedGoal(run) {
  return getLastFrameId(run) === run.task.goalFrameId;
}

/** Returns `run` lasting until `now`. A clock that is set back does not shorten it. */
export function extendRun(run, now) {
  return { ...run, durationMs: Math.max(run.durationMs, now - run.startedAt) };
}

/** Returns `run` with a tap at `point` of its last frame, at its end time. A tap beside the frame is not recorded. */
export function recordTap(run, point, isHit) {
  const frame = run.frameSnapshots.find(({ id }) => id === getLastFrameId(run));
  if (!containsPoint(getSurfaceBounds(frame), point)) return run;
  const tap = {
    frameId: frame.id,
    x: Math.round(point.x),
    y: Math.round(point.y),
    elapsedMs: run.durationMs,
    isHit,
  };
  return { ...run, taps: [...run.taps, tap] };
}

/** Returns `run` with `frame` shown at its end time. */
export function recordVisit(run, frame) {
  if (frame.id === getLastFrameId(run)) return run;
  return {
    ...run,
    frameSnapshots: [
      ...run.frameSnapshots.filter(({ id }) => id !== frame.id),
      frameSnapshotSchema.parse(frame),
    ],
    path: [...run.path, { frameId: frame.id, elapsedMs: run.durationMs }],
  };
}
