export function clampNumber(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}
