import { getDistance } from '../model/geometry/bounds';

/** In view points. A gesture that stays this close to its start is a tap. */
const TAP_SLOP = 6;

/**
 * A tool's state machine for one gesture. Each sample is `{x, y, pressure, elapsedMs, scale, gestureId}`
 * in surface coordinates. The editor clears the preview after `onEnd` or `onCancel`.
 *
 * @typedef {object} ToolGesture
 * @property {(sample: object) => void} [onMove]
 * @property {(sample: object, isTap: boolean) => void} onEnd Commits at most one change.
 * @property {() => void} [onCancel]
 *
 * @typedef {object} Tool
 * @property {string} id
 * @property {string} label
 * @property {string} icon
 * @property {(editor: object, sample: object) => ToolGesture} startGesture
 * @property {object} [defaultOptions] Remembered options; see `editor.getToolOptions`.
 * @property {Function} [Options] Component with `{options, onChange}`, shown on a second tap of the tool.
 * @property {string} [hint] Shown above the toolbar from choosing the tool until it is first used.
 * @property {boolean} [drawsInk] Whether the UI thread shows live ink for it.
 * @property {boolean} [acceptsFingerTap] Whether a finger tap reaches it while fingers only pan.
 * @property {boolean} [capturesItemTaps] Whether it gets the taps that an item's `onTap` would take.
 * @property {boolean} [handlesSelection] Whether it stays active when items are selected, instead of the lasso.
 */

/** Routes the input controller's events to the active tool, a tapped item or a pending point request. */
export function createToolDispatcher(editor) {
  let active = null;
  const hasCallout = () => editor.state.getState().calloutItemId !== null;

  function startGesture(sample) {
    const { pointRequest } = editor.state.getState();
    if (pointRequest) return { onEnd: ({ x, y }) => pointRequest.resolve({ x, y }) };
    return editor.getTool().startGesture(editor, sample);
  }

  function isTapTarget(item, point) {
    const { onTap, takesTap } = editor.itemBehaviors[item.type] ?? {};
    return takesTap ? takesTap(editor, item, point) : Boolean(onTap) && !editor.getTool().capturesItemTaps;
  }

  /** Returns the function that handles a tap at `point` for the item there, if that item takes taps. */
  function findItemTapHandler(point) {
    if (editor.state.getState().pointRequest) return undefined;
    const item = editor.findItemsAtPoint(point).find((candidate) => isTapTarget(candidate, point));
    return item && (() => editor.itemBehaviors[item.type].onTap(editor, item, point));
  }

  function finishGesture(notifyGesture) {
    if (!active) return;
    const { gesture, startSample } = active;
    active = null;
    try {
      notifyGesture(gesture);
    } finally {
      editor.layers.clearPreview();
      editor.input.releaseLiveInk(startSample.gestureId);
    }
  }

  function cancelGesture() {
    finishGesture((gesture) => gesture.onCancel?.());
  }

  function trackMovement(sample) {
    active.lastSample = sample;
    active.isTap &&= getDistance(active.startSample, sample) * sample.scale < TAP_SLOP;
  }

  function handleStart(sample) {
    const hadCallout = hasCallout();
    editor.hideCallout();
    editor.dismissToolPopover();
    active = {
      gesture: startGesture(sample),
      startSample: sample,
      lastSample: sample,
      isTap: true,
      hadCallout,
    };
  }

  function handleMove(sample) {
    if (!active) return;
    trackMovement(sample);
    active.gesture.onMove?.(sample);
  }

  function handleEnd(sample) {
    if (!active) return;
    trackMovement(sample);
    const { isTap, hadCallout } = active;
    const handleItemTap = isTap && findItemTapHandler(sample);
    if (handleItemTap) {
      cancelGesture();
      handleItemTap();
    } else if (isTap && hadCallout) {
      // The tap that closes a callout leaves no dot.
      cancelGesture();
    } else {
      finishGesture((gesture) => gesture.onEnd(sample, isTap));
    }
  }

  function handleFingerTap(sample) {
    if (editor.state.getState().pointRequest || editor.getTool().acceptsFingerTap) {
      handleStart(sample);
      handleEnd(sample);
    } else {
      editor.hideCallout();
      findItemTapHandler(sample)?.();
    }
  }

  const handlersByType = {
    start: handleStart,
    move: handleMove,
    end: handleEnd,
    cancel: cancelGesture,
    tap: handleFingerTap,
  };

  return {
    handleToolEvent(type, sample) {
      if (editor.getScene()) handlersByType[type](sample);
      else editor.input.releaseLiveInk(sample.gestureId);
    },

    /** Ends the gesture in progress where it is, so that leaving the surface loses no stroke. */
    endActiveGesture() {
      const lastSample = active?.lastSample;
      finishGesture((gesture) => gesture.onEnd(lastSample, false));
    },
  };
}
