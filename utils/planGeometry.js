/** Whether the employer has a rectangle on the plan. The server stores all four values or none. */
export function isPlaced({ x, y, w, h }) {
  return [x, y, w, h].every(Number.isFinite);
}
