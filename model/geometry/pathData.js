// The `path` of a draw command is SVG path data or, where parsing text would be too slow, an array of
// segments `[verb, ...coordinates]`. The verbs have Skia's values.
export const MOVE_TO = 0;
export const LINE_TO = 1;
export const QUAD_TO = 2;
export const CUBIC_TO = 4;
export const CLOSE = 5;

/** Returns "x y" rounded to 0.01. */
export function formatPoint(x, y) {
  return Math.round(x * 100) / 100 + ' ' + Math.round(y * 100) / 100;
}

export function buildPolylinePath(points) {
  return points.map(({ x, y }, index) => [index === 0 ? MOVE_TO : LINE_TO, x, y]);
}

export function buildRectanglePath({ x, y, w, h }, cornerRadius = 0) {
  const radius = Math.min(cornerRadius, w / 2, h / 2);
  const arc = `A${formatPoint(radius, radius)} 0 0 1 `;
  return (
    `M${formatPoint(x + radius, y)}L${formatPoint(x + w - radius, y)}` +
    `${arc}${formatPoint(x + w, y + radius)}L${formatPoint(x + w, y + h - radius)}` +
    `${arc}${formatPoint(x + w - radius, y + h)}L${formatPoint(x + radius, y + h)}` +
    `${arc}${formatPoint(x, y + h - radius)}L${formatPoint(x, y + radius)}` +
    `${arc}${formatPoint(x + radius, y)}Z`
  );
}

export function buildEllipsePath({ x, y, w, h }) {
  const arc = `A${formatPoint(w / 2, h / 2)} 0 0 1 `;
  const left = formatPoint(x, y + h / 2);
  return `M${left}${arc}${formatPoint(x + w, y + h / 2)}${arc}${left}Z`;
}
