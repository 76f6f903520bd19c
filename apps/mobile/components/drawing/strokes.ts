/** Strokes are stored in a square of this size, which is also the size of the PNG in pixels. */
export const DRAWING_SIZE = 1024;

export type Point = { x: number; y: number };

export type Brush = { color: string; width: number };

/** `path` is SVG path data. */
export type Stroke = Brush & { path: string };

/** Joins `points` with curves through their midpoints. A single point becomes a dot under a round cap. */
export const buildSmoothPath = (points: Point[]) => {
  "worklet";
  const [first] = points;
  if (!first) return "M0 0";

  let path = `M${first.x} ${first.y}`;
  let previous = first;
  for (const point of points.slice(1)) {
    path += `Q${previous.x} ${previous.y} ${(previous.x + point.x) / 2} ${(previous.y + point.y) / 2}`;
    previous = point;
  }
  return `${path}L${previous.x} ${previous.y}`;
};
