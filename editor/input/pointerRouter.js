// Decides, on the UI thread, which pointer uses the tool, which ones move the page, and which are a
// resting palm. A pointer that the state does not track is ignored until it lifts.
//
// Event:  {phase: 'down' | 'move' | 'up' | 'cancel', touches: [{id, x, y}], pointerType, time}
//         `pointerType` ('stylus', 'finger' or 'mouse') is read only on 'down'. Coordinates are the view's.
// Action: {type: 'start' | 'move' | 'end' | 'cancel' | 'tap', x, y} for the tool, or
//         {type: 'beginNavigation' | 'revertNavigation'} and {type: 'navigate', from, to, scaleFactor}.
import { getDistance } from '../../model/geometry/bounds';

/** Fingers must travel this far before the page moves, so that a resting hand leaves it still. */
const NAVIGATION_SLOP = 12;
const TAP_TIMEOUT_MS = 300;
/** A touch this close in time to stylus contact belongs to the writing hand. */
const PALM_WINDOW_MS = 400;
/** The two fingers of a pinch land within this time of each other. */
const PINCH_WINDOW_MS = 400;

export function createRouterState() {
  return { toolPointer: null, fingers: [], navigation: null, stylusLiftTime: 0 };
}

function createToolAction(type, { x, y }) {
  'worklet';
  return { type, x, y };
}

function startTool(state, touch, { pointerType, time }) {
  'worklet';
  const actions = [];
  if (state.toolPointer) actions.push(createToolAction('cancel', state.toolPointer));
  const wasPalmMovingPage = state.navigation?.isMoving && time - state.navigation.startTime < PALM_WINDOW_MS;
  if (wasPalmMovingPage) actions.push({ type: 'revertNavigation' });
  state.fingers = [];
  state.navigation = null;
  state.toolPointer = {
    ...touch,
    isStylus: pointerType === 'stylus',
    origin: touch,
    startTime: time,
    hasMoved: false,
  };
  return [...actions, { ...createToolAction('start', touch), isStylus: state.toolPointer.isStylus }];
}

function addFinger(state, touch, time) {
  'worklet';
  const actions = [];
  const touches = state.toolPointer ? [state.toolPointer, touch] : [touch];
  if (state.toolPointer) {
    const isDeliberate = state.toolPointer.hasMoved && time - state.toolPointer.startTime > PINCH_WINDOW_MS;
    actions.push(createToolAction(isDeliberate ? 'end' : 'cancel', state.toolPointer));
  }
  state.toolPointer = null;
  state.fingers = [...state.fingers, ...touches.map(({ id, x, y }) => ({ id, x, y, origin: { x, y } }))];
  if (!state.navigation) {
    state.navigation = { startTime: time, isMoving: false };
    actions.push({ type: 'beginNavigation' });
  }
  state.navigation.canBeTap = state.fingers.length === 1;
  return actions;
}

function routeDown(state, touch, event, drawWithFinger) {
  'worklet';
  if (state.toolPointer?.isStylus) return [];
  if (event.pointerType !== 'finger') return startTool(state, touch, event);
  if (event.time - state.stylusLiftTime < PALM_WINDOW_MS || state.fingers.length === 2) return [];
  if (drawWithFinger && !state.toolPointer && !state.navigation) return startTool(state, touch, event);
  return addFinger(state, touch, event.time);
}

function describeFingers(fingers) {
  'worklet';
  const first = fingers[0];
  const last = fingers[fingers.length - 1];
  return {
    x: (first.x + last.x) / 2,
    y: (first.y + last.y) / 2,
    span: Math.max(getDistance(first, last), 1),
  };
}

function routeMove(state, touches) {
  'worklet';
  const toolTouch = touches.find((touch) => touch.id === state.toolPointer?.id);
  if (toolTouch) {
    const hasMoved =
      state.toolPointer.hasMoved || getDistance(state.toolPointer.origin, toolTouch) > NAVIGATION_SLOP;
    state.toolPointer = { ...state.toolPointer, ...toolTouch, hasMoved };
    return [createToolAction('move', toolTouch)];
  }
  if (!state.navigation) return [];

  const previousFingers = state.navigation.isMoving
    ? state.fingers
    : state.fingers.map((finger) => finger.origin);
  state.fingers = state.fingers.map((finger) => ({
    ...finger,
    ...touches.find((touch) => touch.id === finger.id),
  }));
  if (state.fingers.some((finger) => getDistance(finger.origin, finger) > NAVIGATION_SLOP))
    state.navigation.isMoving = true;
  if (!state.navigation.isMoving) return [];
  const from = describeFingers(previousFingers);
  const to = describeFingers(state.fingers);
  return [{ type: 'navigate', from, to, scaleFactor: to.span / from.span }];
}

function routeLift(state, touch, { phase, time }) {
  'worklet';
  const { toolPointer, navigation } = state;
  if (touch.id === toolPointer?.id) {
    state.toolPointer = null;
    if (toolPointer.isStylus) state.stylusLiftTime = time;
    if (phase === 'up') return [createToolAction('end', touch)];
    // The system cancels a finger that was a palm or a system gesture. A stylus stroke is always meant.
    return [createToolAction(toolPointer.isStylus ? 'end' : 'cancel', toolPointer)];
  }
  if (!state.fingers.some((finger) => finger.id === touch.id)) return [];

  state.fingers = state.fingers.filter((finger) => finger.id !== touch.id);
  if (state.fingers.length > 0) return [];
  state.navigation = null;
  const isTap =
    phase === 'up' &&
    navigation.canBeTap &&
    !navigation.isMoving &&
    time - navigation.startTime < TAP_TIMEOUT_MS;
  return isTap ? [createToolAction('tap', touch)] : [];
}

/** Advances `state` in place by `event` and returns the resulting actions. */
export function routePointerEvent(state, event, drawWithFinger) {
  'worklet';
  if (event.phase === 'move') return routeMove(state, event.touches);
  return event.touches.flatMap((touch) =>
    event.phase === 'down' ? routeDown(state, touch, event, drawWithFinger) : routeLift(state, touch, event),
  );
}

/** Returns the pointers that `state` tracks, to cancel those whose lift was never reported. */
export function getTrackedTouches(state) {
  'worklet';
  return state.toolPointer ? [state.toolPointer] : state.fingers;
}
