// `corners` are the four points of a page in a photo, in pixels, clockwise from the page's top left.
// A matrix is nine numbers in row-major order.
import { getCenter, getDistance } from '../geometry/bounds';
import { getCrossProduct } from '../geometry/polyline';

/** A phone's main camera (26 mm equivalent), as a fraction of the photo's longer side, which no camera mode crops. */
const FOCAL_LENGTH_RATIO = 0.75;

/** Returns whether `corners` run clockwise, each at least `margin` outside the line through its neighbors. */
export function isConvexQuad(corners, margin) {
  'worklet';
  for (let index = 0; index < 4; index += 1) {
    const previous = corners[(index + 3) % 4];
    const next = corners[(index + 1) % 4];
    if (getCrossProduct(previous, corners[index], next) <= margin * getDistance(previous, next)) return false;
  }
  return true;
}

/** Returns `corners` in the order that turns the corrected page clockwise by `quarterTurnCount` (0 to 3). */
export function rotateCorners(corners, quarterTurnCount) {
  return corners.map((_, index) => corners[(index + 4 - quarterTurnCount) % 4]);
}

/** Returns the matrix that maps the unit square to `corners`. */
export function getHomography([topLeft, topRight, bottomRight, bottomLeft]) {
  const denominator = getCrossProduct(topRight, bottomRight, bottomLeft);
  const rightWeight = getCrossProduct(topLeft, bottomRight, bottomLeft) / denominator;
  const bottomWeight = getCrossProduct(topLeft, topRight, bottomRight) / denominator;
  const getRow = (axis) => [
    topRight[axis] * rightWeight - topLeft[axis],
    bottomLeft[axis] * bottomWeight - topLeft[axis],
    topLeft[axis],
  ];
  return [...getRow('x'), ...getRow('y'), rightWeight - 1, bottomWeight - 1, 1];
}

export function invertMatrix([a, b, c, d, e, f, g, h, i]) {
  const adjugate = [
    [e * i - f * h, c * h - b * i, b * f - c * e],
    [f * g - d * i, a * i - c * g, c * d - a * f],
    [d * h - e * g, b * g - a * h, a * e - b * d],
  ].flat();
  const determinant = a * adjugate[0] + b * adjugate[3] + c * adjugate[6];
  return adjugate.map((value) => value / determinant);
}

/**
 * Returns the size of the page seen straight on, at about the photo's resolution. A tilt foreshortens
 * the sides in the photo, so the proportions come from their lengths in camera space.
 */
export function estimatePageSize(corners, photoSize) {
  const center = getCenter({ x: 0, y: 0, ...photoSize });
  const focalLength = FOCAL_LENGTH_RATIO * Math.max(photoSize.w, photoSize.h);
  const matrix = getHomography(corners.map(({ x, y }) => ({ x: x - center.x, y: y - center.y })));
  const [width, height] = [0, 1].map((column) =>
    Math.hypot(matrix[column], matrix[3 + column], focalLength * matrix[6 + column]),
  );
  const [top, right, bottom, left] = corners.map((corner, index) =>
    getDistance(corner, corners[(index + 1) % 4]),
  );
  const scale = Math.max(top / width, bottom / width, left / height, right / height);
  return { w: width * scale, h: height * scale };
}
