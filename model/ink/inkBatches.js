// Creating and drawing a Skia path costs about as much as rasterizing a coarse stroke, so coarse strokes share paths.

/** About 1 ms of work, so that a batch fits in a frame. */
const MAX_BATCH_LENGTH = 12;

/** Returns `items` as arrays: runs of strokes if ink is coarse at `pixelSize`, and every other item alone. */
export function splitIntoBatches(items, pixelSize) {
  const batches = [];
  let openBatch = null;
  for (const item of items) {
    const isCoarseStroke = item.type === 'stroke' && pixelSize > 1;
    if (isCoarseStroke && openBatch?.length < MAX_BATCH_LENGTH) {
      openBatch.push(item);
    } else {
      batches.push([item]);
      openBatch = isCoarseStroke ? batches.at(-1) : null;
    }
  }
  return batches;
}

/** Translucent lines stay apart, because they darken where they cross. */
function canSharePath(first, second) {
  return (
    first.isCoarseInk &&
    second.isCoarseInk &&
    first.opacity === 1 &&
    second.opacity === 1 &&
    first.stroke === second.stroke &&
    first.strokeWidth === second.strokeWidth
  );
}

/** Returns the draw `commands` of a batch, with consecutive lines of one style joined into one command. */
export function mergeLineCommands(commands) {
  const runs = [];
  let run = null;
  for (const command of commands) {
    if (run && canSharePath(run[0], command)) {
      run.push(command);
    } else {
      run = [command];
      runs.push(run);
    }
  }
  return runs.map(([first, ...others]) =>
    others.length === 0 ? first : { ...first, path: first.path.concat(...others.map(({ path }) => path)) },
  );
}
