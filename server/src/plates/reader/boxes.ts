/** A line of text: its centre, and its size along and across `angle`, in the picture's pixels. */
export interface Box {
  x: number;
  y: number;
  length: number;
  height: number;
  angle: number;
}

type Point = [x: number, y: number];

const IS_TEXT = 0.25;
const LEAST_MEAN_MARK = 0.45;
const LEAST_PIXELS = 12;
/** The detector marks a line's core. This grows the core back to the whole line. */
const GROWTH = 1.5;
const DEGREE = Math.PI / 180;

/** Moved by `along` and `down` in the box's own directions. */
export const moved = (box: Box, along: number, down: number): Box => ({
  ...box,
  x: box.x + along * Math.cos(box.angle) - down * Math.sin(box.angle),
  y: box.y + along * Math.sin(box.angle) + down * Math.cos(box.angle),
});

/** Where `other` lies, in the box's own directions. */
export function offset(box: Box, other: Box) {
  const [x, y] = [other.x - box.x, other.y - box.y];
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  return { along: x * cos + y * sin, down: y * cos - x * sin };
}

export function holds(box: Box, other: Box): boolean {
  const { along, down } = offset(box, other);
  return Math.abs(along) < box.length / 2 && Math.abs(down) < box.height / 2;
}

function boxAt(points: Point[], angle: number): Box {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const [x, y] of points) {
    left = Math.min(left, x * cos + y * sin);
    right = Math.max(right, x * cos + y * sin);
    top = Math.min(top, y * cos - x * sin);
    bottom = Math.max(bottom, y * cos - x * sin);
  }
  const atOrigin = { x: 0, y: 0, length: right - left, height: bottom - top, angle };
  return moved(atOrigin, (left + right) / 2, (top + bottom) / 2);
}

function smallestBox(points: Point[]): Box {
  let best = boxAt(points, 0);
  for (let degrees = -45; degrees <= 45; degrees += 1.5) {
    const box = boxAt(points, degrees * DEGREE);
    if (box.length * box.height < best.length * best.height) best = box;
  }
  return best;
}

/** Erases the patch of marks around `start`, and gives its pixels and their mean mark. */
function takePatch(marks: Float32Array, width: number, start: number) {
  const pixels: number[] = [];
  let sum = 0;
  const take = (at: number) => {
    const mark = marks[at] ?? 0;
    if (mark <= IS_TEXT) return;
    sum += mark;
    marks[at] = 0;
    pixels.push(at);
  };
  take(start);
  for (const at of pixels) {
    if (at % width > 0) take(at - 1);
    if (at % width < width - 1) take(at + 1);
    take(at - width);
    take(at + width);
  }
  return { pixels, mean: sum / pixels.length };
}

/** The corners at both ends of each row are all that a bounding box can touch. */
function outline(pixels: number[], width: number, [scaleX, scaleY]: Point): Point[] {
  const rows = new Map<number, Point>();
  for (const at of pixels) {
    const [x, y] = [at % width, Math.floor(at / width)];
    const [left, right] = rows.get(y) ?? [x, x];
    rows.set(y, [Math.min(left, x), Math.max(right, x + 1)]);
  }
  return [...rows].flatMap(([y, ends]) =>
    ends.flatMap((x) => [y, y + 1].map((edge): Point => [x * scaleX, edge * scaleY])),
  );
}

/** The lines in the detector's marks, largest first. `scale` leads back to the picture. */
export function textBoxes(marks: Float32Array, width: number, scale: Point): Box[] {
  const boxes: Box[] = [];
  for (let at = 0; at < marks.length; at++) {
    if ((marks[at] ?? 0) <= IS_TEXT) continue;
    const { pixels, mean } = takePatch(marks, width, at);
    if (pixels.length < LEAST_PIXELS || mean < LEAST_MEAN_MARK) continue;
    const core = smallestBox(outline(pixels, width, scale));
    const growth = (GROWTH * core.length * core.height) / (core.length + core.height);
    boxes.push({ ...core, length: core.length + growth, height: core.height + growth });
  }
  return boxes.sort((a, b) => b.length * b.height - a.length * a.height);
}
