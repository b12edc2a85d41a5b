// A transform is `{scaleX, scaleY, dx, dy}`: it scales about the origin and then translates.

export function createTranslation(dx, dy) {
  return { scaleX: 1, scaleY: 1, dx, dy };
}

/** Returns the transform that scales while keeping the point `origin` fixed. */
export function createScaling(origin, scaleX, scaleY) {
  return { scaleX, scaleY, dx: origin.x * (1 - scaleX), dy: origin.y * (1 - scaleY) };
}

export function transformPoint({ x, y }, { scaleX, scaleY, dx, dy }) {
  return { x: x * scaleX + dx, y: y * scaleY + dy };
}

export function transformBounds(bounds, transform) {
  return {
    ...transformPoint(bounds, transform),
    w: bounds.w * transform.scaleX,
    h: bounds.h * transform.scaleY,
  };
}
