/** Returns the style that positions a view at `bounds` in its parent. */
export function getBoundsStyle({ x, y, w, h }) {
  return { position: 'absolute', left: x, top: y, width: w, height: h };
}
