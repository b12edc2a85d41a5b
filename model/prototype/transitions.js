/** How far the lower frame moves during a push, as a fraction of the distance that the upper one moves. */
const PUSH_PARALLAX = 0.3;

/**
 * Returns `{upper, lower}`, each `{x, y, opacity}`: the offsets and opacities of the frame that a hotspot
 * opens and of the frame under it. `progress` runs from 0 to 1, and `stage` is the `{w, h}` that they fill.
 */
export function getTransitionLayers(transition, progress, stage) {
  'worklet';
  const identity = { x: 0, y: 0, opacity: 1 };
  if (transition === 'push') {
    return {
      upper: { ...identity, x: (1 - progress) * stage.w },
      lower: { ...identity, x: -progress * PUSH_PARALLAX * stage.w },
    };
  }
  if (transition === 'slideUp')
    return { upper: { ...identity, y: (1 - progress) * stage.h }, lower: identity };
  return { upper: { ...identity, opacity: progress }, lower: identity };
}
