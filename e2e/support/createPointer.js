import { setTimeout } from 'node:timers/promises';

const STEP_LENGTH = 40;
/** A finger that lifts while moving starts a fling, and Chromium then discards the next tap. */
const FLING_TIMEOUT_MS = 120;
const TAP_INTERVAL_MS = 60;

function interpolatePath(points) {
  return points.flatMap((point, index) => {
    const previous = points[index - 1];
    if (!previous) return [point];
    const stepCount = Math.max(
      2,
      Math.ceil(Math.hypot(point.x - previous.x, point.y - previous.y) / STEP_LENGTH),
    );
    return Array.from({ length: stepCount }, (_, step) => ({
      ...point,
      x: previous.x + ((point.x - previous.x) * (step + 1)) / stepCount,
      y: previous.y + ((point.y - previous.y) * (step + 1)) / stepCount,
    }));
  });
}

/** Real touch and pen input through the DevTools protocol. Points are `{x, y}` in window coordinates. */
export function createPointer(devTools) {
  const sendTouches = (type, touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

  function sendPenEvent(type, { x, y, pressure = 0.5 }) {
    const buttons = type === 'mouseReleased' ? 0 : 1;
    return devTools.send('Input.dispatchMouseEvent', {
      type,
      x,
      y,
      force: pressure,
      pointerType: 'pen',
      button: 'left',
      buttons,
      clickCount: 1,
    });
  }

  return {
    /** Drags one finger through `points`; one point is a tap. The callbacks run while it is down. */
    async dragFinger(points, { afterPress, beforeLift } = {}) {
      const [first, ...rest] = interpolatePath(points);
      await sendTouches('touchStart', [first]);
      await afterPress?.();
      for (const point of rest) await sendTouches('touchMove', [point]);
      await beforeLift?.();
      if (rest.length > 0) await setTimeout(FLING_TIMEOUT_MS);
      await sendTouches('touchEnd', []);
    },

    /** The events carry their own times, so a busy machine cannot turn them into two single taps. */
    doubleTapFinger(point) {
      const startTime = Date.now();
      const tapEvents = [
        { type: 'touchStart', touchPoints: [point] },
        { type: 'touchEnd', touchPoints: [] },
      ];
      return Promise.all(
        [...tapEvents, ...tapEvents].map((event, index) => {
          const timestamp = (startTime + index * TAP_INTERVAL_MS) / 1000;
          return devTools.send('Input.dispatchTouchEvent', { ...event, timestamp });
        }),
      );
    },

    /** Drags the pen through `points`, each with an optional `pressure`. */
    async dragPen(points) {
      const [first, ...rest] = interpolatePath(points);
      await sendPenEvent('mousePressed', first);
      for (const point of rest) await sendPenEvent('mouseMoved', point);
      await sendPenEvent('mouseReleased', points.at(-1));
    },

    /** Moves two fingers, either side of `center`, from `startSpan` to `endSpan` apart. */
    async pinchFingers(center, startSpan, endSpan) {
      const getTouches = (span) =>
        [-1, 1].map((side, id) => ({ id, x: center.x + (side * span) / 2, y: center.y }));
      await sendTouches('touchStart', getTouches(startSpan));
      for (let step = 1; step <= 5; step += 1)
        await sendTouches('touchMove', getTouches(startSpan + ((endSpan - startSpan) * step) / 5));
      await sendTouches('touchEnd', []);
    },
  };
}
