import { Gesture, PointerType } from 'react-native-gesture-handler';
import { cancelAnimation, Easing, makeMutable, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import {
  buildLivePath,
  createLiveInkState,
  discardLiveStroke,
  endLiveStroke,
  extendLiveStroke,
  releaseEndedStrokes,
} from './liveInk';
import { createRouterState, getTrackedTouches, routePointerEvent } from './pointerRouter';
import { getFlingTarget, moveViewport, toSurfacePoint } from '../../model/geometry/viewport';
import { DEFAULT_PRESSURE } from '../../model/ink/sampling';

const POINTER_TYPE_NAMES = { [PointerType.STYLUS]: 'stylus', [PointerType.MOUSE]: 'mouse' };
const MIN_FLING_SPEED = 300;
const FLING_DURATION_MS = 480;

/**
 * Connects touches to the viewport and the live ink on the UI thread, and forwards the tool's samples
 * to `onToolEvent(type, sample)` on the JavaScript thread. Nothing here causes a React render.
 */
export function createInputController({ viewport, limits, onToolEvent }) {
  const config = makeMutable({ drawWithFinger: true, inkPaint: null });
  const livePath = makeMutable(buildLivePath(createLiveInkState()));
  // Mutated in place, and only on the UI thread.
  const sharedState = makeMutable({
    router: createRouterState(),
    ink: createLiveInkState(),
    toolGesture: { id: 0 },
    stylusPressure: DEFAULT_PRESSURE,
    viewportBeforeNavigation: null,
    canFling: false,
  });

  function applyToolAction(state, action) {
    'worklet';
    const { type } = action;
    if (type === 'start') {
      cancelAnimation(viewport);
      state.toolGesture = {
        id: state.toolGesture.id + 1,
        startTime: Date.now(),
        isStylus: action.isStylus,
        inkPaint: config.get().inkPaint,
      };
    }
    const { id: gestureId, startTime, isStylus, inkPaint } = state.toolGesture;
    const sample = {
      ...toSurfacePoint(viewport.get(), action),
      scale: viewport.get().scale,
      pressure: isStylus ? state.stylusPressure : DEFAULT_PRESSURE,
      elapsedMs: type === 'tap' ? 0 : Date.now() - startTime,
      gestureId,
      isStylus: type !== 'tap' && isStylus,
    };
    if (inkPaint && type !== 'tap') {
      if (type === 'cancel') discardLiveStroke(state.ink);
      else extendLiveStroke(state.ink, sample, inkPaint, type === 'end');
      if (type === 'end') endLiveStroke(state.ink, gestureId);
      livePath.set(buildLivePath(state.ink));
    }
    scheduleOnRN(onToolEvent, type, sample);
  }

  function applyAction(state, action) {
    'worklet';
    state.canFling =
      action.type === 'navigate' && viewport.get().scale === state.viewportBeforeNavigation.scale;
    if (action.type === 'beginNavigation') {
      cancelAnimation(viewport);
      state.viewportBeforeNavigation = { ...viewport.get() };
    } else if (action.type === 'navigate') {
      viewport.set(moveViewport(viewport.get(), action, limits.get()));
    } else if (action.type === 'revertNavigation') {
      viewport.set(state.viewportBeforeNavigation);
    } else {
      applyToolAction(state, action);
    }
  }

  function handleTouches(phase, { changedTouches, pointerType }) {
    'worklet';
    const state = sharedState.get();
    const touches = changedTouches.map(({ id, x, y }) => ({ id, x, y }));
    const event = {
      phase,
      touches,
      pointerType: POINTER_TYPE_NAMES[pointerType] ?? 'finger',
      time: Date.now(),
    };
    routePointerEvent(state.router, event, config.get().drawWithFinger).forEach((action) =>
      applyAction(state, action),
    );
  }

  function createTouchListener(phase) {
    return (event) => {
      'worklet';
      handleTouches(phase, event);
    };
  }

  /** Touch events carry no pressure; only the pan's own events do. A stylus without a sensor reports 0. */
  function recordPressure({ stylusData }) {
    'worklet';
    if (stylusData?.pressure > 0) sharedState.get().stylusPressure = Math.min(stylusData.pressure, 1);
  }

  function finishGesture({ velocityX, velocityY }) {
    'worklet';
    const state = sharedState.get();
    handleTouches('cancel', { changedTouches: getTrackedTouches(state.router) });
    if (state.canFling && Math.hypot(velocityX, velocityY) > MIN_FLING_SPEED) {
      const target = getFlingTarget(viewport.get(), { velocityX, velocityY }, limits.get());
      viewport.set(withTiming(target, { duration: FLING_DURATION_MS, easing: Easing.out(Easing.cubic) }));
    }
    state.canFling = false;
  }

  function releaseInk(gestureId) {
    'worklet';
    const { ink, toolGesture } = sharedState.get();
    if (toolGesture.id === gestureId) {
      toolGesture.inkPaint = null;
      discardLiveStroke(ink);
    }
    releaseEndedStrokes(ink, gestureId);
    livePath.set(buildLivePath(ink));
  }

  return {
    livePath,
    /** Sets `{drawWithFinger, inkPaint}`. `inkPaint` is null for a tool that draws no ink. */
    setConfig: (value) => config.set(value),
    /** Removes the live ink of gestures up to `gestureId`, even if that one is still in progress. */
    releaseLiveInk: (gestureId) => scheduleOnUI(releaseInk, gestureId),
    gesture: Gesture.Pan()
      .withTestId('editor')
      .minDistance(0)
      .averageTouches(true)
      .onTouchesDown(createTouchListener('down'))
      .onTouchesMove(createTouchListener('move'))
      .onTouchesUp(createTouchListener('up'))
      .onTouchesCancelled(createTouchListener('cancel'))
      .onBegin(recordPressure)
      .onUpdate(recordPressure)
      .onFinalize(finishGesture),
  };
}
