import { moved, type Box } from './boxes';
import type { Picture } from './picture';

/** One way to cut a line out. Margins are in line heights. */
export interface Cut {
  left: number;
  right: number;
  /** Of the box's height. */
  tall: number;
  /** Widens the characters, which are narrower on plates than in print. */
  stretch: number;
  /** Drops the blue channel, in which a blue plate's ground is nearly as bright as its text. */
  grey: boolean;
}

const HEIGHT = 48;
const WIDEST = 400;

/** Samples the box bilinearly. `slant` is how far its sides lean, along per down. */
function sample(picture: Picture, box: Box, slant: number, width: number, height: number) {
  const { rgb, width: columns, height: rows } = picture;
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  // Several samples a pixel when shrinking, or a close-up's grain would pass for strokes.
  const fine = Math.max(1, Math.min(3, Math.round(box.height / height)));
  const share = 1 / fine ** 2;
  const sums = new Float32Array(3 * width * height);
  for (let row = 0; row < height * fine; row++) {
    const down = ((row + 0.5) / (height * fine) - 0.5) * box.height;
    for (let column = 0; column < width * fine; column++) {
      const along = ((column + 0.5) / (width * fine) - 0.5) * box.length + slant * down;
      const x = Math.max(0, Math.min(columns - 1.001, box.x + along * cos - down * sin - 0.5));
      const y = Math.max(0, Math.min(rows - 1.001, box.y + along * sin + down * cos - 0.5));
      const right = x - (x | 0);
      const lower = y - (y | 0);
      const from = 3 * ((y | 0) * columns + (x | 0));
      const to = 3 * (((row / fine) | 0) * width + ((column / fine) | 0));
      for (let channel = 0; channel < 3; channel++) {
        const above = from + channel;
        const below = above + 3 * columns;
        const top = (rgb[above] ?? 0) * (1 - right) + (rgb[above + 3] ?? 0) * right;
        const bottom = (rgb[below] ?? 0) * (1 - right) + (rgb[below + 3] ?? 0) * right;
        sums[to + channel] = (sums[to + channel] ?? 0) + (top + (bottom - top) * lower) * share;
      }
    }
  }
  return sums;
}

const brightness = (rgb: Float32Array) =>
  new Float32Array(rgb.length / 3).map(
    (_, at) => ((rgb[3 * at] ?? 0) + (rgb[3 * at + 1] ?? 0) + (rgb[3 * at + 2] ?? 0)) / 3,
  );

function quantiles(values: Float32Array) {
  const sorted = values.toSorted();
  return (part: number) => sorted[Math.floor(part * sorted.length)] ?? 0;
}

/** Seen from the side, a plate's strokes lean. They stand upright where edges line up best. */
export function slantOf(picture: Picture, box: Box): number {
  const [width, height] = [128, 24];
  const inner = { ...box, height: box.height * 0.7 };
  const grey = brightness(sample(picture, inner, 0, width, height));
  const columnsPerRow = inner.height / height / (inner.length / width);
  let best = { slant: 0, sharpness: 0 };
  for (let slant = -0.6; slant < 0.61; slant += 0.05) {
    let sharpness = 0;
    for (let column = 0; column < width; column++) {
      let edge = 0;
      for (let row = 0; row < height; row++) {
        const at = Math.round(column + slant * columnsPerRow * (row - height / 2));
        if (at > 0 && at < width - 1)
          edge += (grey[row * width + at + 1] ?? 0) - (grey[row * width + at - 1] ?? 0);
      }
      sharpness += edge ** 2;
    }
    if (sharpness > best.sharpness) best = { slant, sharpness };
  }
  return best.slant;
}

/** How far down from the middle, in heights, the two lines of a box part: where few strokes cross. */
export function partingOf(picture: Picture, box: Box): number {
  const [width, height, band] = [64, 20, 0.4];
  const middle = { ...box, length: box.length * 0.6, height: box.height * band };
  const grey = brightness(sample(picture, middle, 0, width, height));
  const strokes = Array.from({ length: height }, (_, row) =>
    grey
      .subarray(row * width, (row + 1) * width)
      .reduce((sum, value, at, line) => sum + Math.abs(value - (line[at - 1] ?? value)), 0),
  );
  return ((strokes.indexOf(Math.min(...strokes)) + 0.5) / height - 0.5) * band;
}

/** The line, level and at full contrast, at the height that the model reads. */
export function cutStrip(picture: Picture, box: Box, slant: number, cut: Cut): Picture {
  const wide = {
    ...moved(box, ((cut.right - cut.left) * box.height) / 2, 0),
    length: box.length + (cut.left + cut.right) * box.height,
    height: box.height * cut.tall,
  };
  const natural = (HEIGHT * cut.stretch * wide.length) / wide.height;
  const width = Math.min(WIDEST, Math.max(HEIGHT, 8 * Math.round(natural / 8)));
  const rgb = sample(picture, wide, slant, width, HEIGHT);
  for (let at = 0; cut.grey && at < rgb.length; at += 3)
    rgb.fill(((rgb[at] ?? 0) + (rgb[at + 1] ?? 0)) / 2, at, at + 3);
  const share = quantiles(brightness(rgb));
  const [dark, light] = [share(0.02), share(0.98)];
  const gain = 235 / Math.max(light - dark, 16);
  const levelled = new Uint8ClampedArray(rgb.map((value) => 10 + (value - dark) * gain));
  return { rgb: new Uint8Array(levelled.buffer), width, height: HEIGHT };
}

/** The box as a level picture of its own. */
export function closeUp(picture: Picture, box: Box, width: number, height: number): Picture {
  return { rgb: new Uint8Array(sample(picture, box, 0, width, height)), width, height };
}

export type Ground = 'blue' | 'green' | 'light' | 'dark' | 'bare';

/** A plate ends close to its characters. Around a badge or words on a wall there is no edge. */
function isBare(picture: Picture, box: Box, contrast: number): boolean {
  const bands = [-1, 1].map((side) => ({
    ...moved(box, 0, side * 1.1 * box.height),
    height: box.height,
  }));
  return bands.every((band) => {
    if (band.y < 0 || band.y > picture.height) return false;
    const grey = brightness(sample(picture, band, 0, 32, 24));
    const part = quantiles(grey);
    return part(0.99) - part(0.01) < contrast / 8;
  });
}

/** What the characters stand on. White and yellow are both `light`. */
export function groundOf(picture: Picture, box: Box): Ground {
  const inner = { ...box, length: box.length * 0.75, height: box.height * 0.6 };
  const rgb = sample(picture, inner, 0, 96, 24);
  const grey = brightness(rgb);
  const share = quantiles(grey);
  if (isBare(picture, box, share(0.95) - share(0.05))) return 'bare';
  const middle = (share(0.05) + share(0.95)) / 2;
  const isLight = share(0.5) > middle;
  let [red, green, blue] = [0, 0, 0];
  grey.forEach((value, at) => {
    if (value > middle !== isLight) return;
    red += rgb[3 * at] ?? 0;
    green += rgb[3 * at + 1] ?? 0;
    blue += rgb[3 * at + 2] ?? 0;
  });
  if (blue > 1.5 * red && blue > 1.15 * green) return 'blue';
  if (isLight && green > 1.25 * red && green > 1.05 * blue) return 'green';
  return isLight ? 'light' : 'dark';
}
