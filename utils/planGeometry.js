// Points `{ x, y }`, rectangles `{ x, y, w, h }` and `planSize` are in the uploaded plan's pixels.

export const RECTANGLE_FIELDS = ['x', 'y', 'w', 'h'];
export const NO_RECTANGLE = { x: null, y: null, w: null, h: null };

/** Returns `{ width, height }`, or null while `fair` has no floor plan. */
export function getPlanSize(fair) {
  return fair?.floorPlanUrl ? { width: fair.planWidth, height: fair.planHeight } : null;
}

/** Coordinates imported before the plan's upload can lie outside it, which counts as unplaced. */
export function isPlaced({ x, y, w, h }, planSize) {
  if (!planSize || ![x, y, w, h].every(Number.isFinite)) return false;
  return x < planSize.width && y < planSize.height;
}

export function isOnFloorPlan(fair, employer) {
  return isPlaced(employer, getPlanSize(fair));
}

/** Returns a string that is equal for equal rectangles. */
export function getRectangleKey(rectangle) {
  return RECTANGLE_FIELDS.map((field) => rectangle?.[field]).join();
}

export function clampNumber(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getPlanRegion(planSize) {
  return { x: 0, y: 0, w: planSize.width, h: planSize.height };
}

export function getCenter({ x, y, w, h }) {
  return { x: x + w / 2, y: y + h / 2 };
}

export function centerRectangle({ w, h }, center) {
  return { x: center.x - w / 2, y: center.y - h / 2, w, h };
}

export function scaleRectangle({ x, y, w, h }, factor) {
  'worklet';
  return { x: x * factor, y: y * factor, w: w * factor, h: h * factor };
}

/** Rounds `rectangle` to whole pixels and moves it inside the plan. */
export function clampRectangle(rectangle, planSize) {
  'worklet';
  const w = clampNumber(Math.round(rectangle.w), 1, planSize.width);
  const h = clampNumber(Math.round(rectangle.h), 1, planSize.height);
  const x = clampNumber(Math.round(rectangle.x), 0, planSize.width - w);
  const y = clampNumber(Math.round(rectangle.y), 0, planSize.height - h);
  return { x, y, w, h };
}

/** Applies a drag by `offset` of the rectangle's 'body', 'topLeft' or 'bottomRight' `handle`. */
export function dragRectangle({ x, y, w, h }, { handle, offset, minSide, planSize }) {
  'worklet';
  if (handle === 'body') {
    return clampRectangle({ x: x + offset.x, y: y + offset.y, w, h }, planSize);
  }
  if (handle === 'bottomRight') {
    const width = clampNumber(w + offset.x, minSide, planSize.width - x);
    const height = clampNumber(h + offset.y, minSide, planSize.height - y);
    return clampRectangle({ x, y, w: width, h: height }, planSize);
  }
  const width = Math.round(clampNumber(w - offset.x, minSide, x + w));
  const height = Math.round(clampNumber(h - offset.y, minSide, y + h));
  return clampRectangle({ x: x + w - width, y: y + h - height, w: width, h: height }, planSize);
}

export function containsRectangle(outer, inner) {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.w <= outer.x + outer.w &&
    inner.y + inner.h <= outer.y + outer.h
  );
}

export function intersectsRectangle(first, second) {
  return (
    first.x < second.x + second.w &&
    second.x < first.x + first.w &&
    first.y < second.y + second.h &&
    second.y < first.y + first.h
  );
}

export function getBoundingRectangle(rectangles) {
  const left = Math.min(...rectangles.map(({ x }) => x));
  const top = Math.min(...rectangles.map(({ y }) => y));
  const right = Math.max(...rectangles.map(({ x, w }) => x + w));
  const bottom = Math.max(...rectangles.map(({ y, h }) => y + h));
  return { x: left, y: top, w: right - left, h: bottom - top };
}

/** Returns 0 for a `point` inside the rectangle. */
export function getDistance(point, { x, y, w, h }) {
  return Math.hypot(
    point.x - clampNumber(point.x, x, x + w),
    point.y - clampNumber(point.y, y, y + h),
  );
}
