const BARB_ANGLE = Math.PI / 6;

/** Returns the polyline barb, tip, barb of an arrow that points from `tail` to `tip`. */
export function getArrowheadPoints(tail, tip, barbLength) {
  const direction = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const getBarb = (angle) => ({
    x: tip.x - barbLength * Math.cos(direction + angle),
    y: tip.y - barbLength * Math.sin(direction + angle),
  });
  return [getBarb(BARB_ANGLE), tip, getBarb(-BARB_ANGLE)];
}
