import { moved, offset, type Box } from './boxes';
import type { Models } from './models';
import type { Picture } from './picture';
import { spellPlates, type Reading } from './spell';
import { plainText, stepsOver, type Step } from './steps';
import { cutStrip, groundOf, partingOf, slantOf, type Cut } from './strip';

/** One place in the picture, and what it may say, best first. */
export interface Sighting {
  box: Box;
  readings: Reading[];
  /** The chance that it is a plate at all, whichever reading is right. */
  belief: number;
}

type Line = (cut: Cut) => Promise<Step[]>;

const FIRST_CUT: Cut = { left: 0.3, right: 0.15, tall: 1.2, stretch: 1.4, grey: true };
/** The model errs differently on each cut, so their mean is better than any one of them. */
const CUTS: Cut[] = [
  FIRST_CUT,
  { left: 0.7, right: 0.7, tall: 1.05, stretch: 1.3, grey: false },
  { left: 0.3, right: 0.15, tall: 1, stretch: 1.55, grey: false },
  { left: 0.3, right: 0.15, tall: 1, stretch: 1.2, grey: true },
];
/** A lead of the best reading over the next, summed over cuts, that needs no more of them. */
const CLEAR_LEAD = 0.93;
const HOPELESS = 0.02;

const MAY_BE_PLATE = /^(?=.*\d).{3,10}$/;
const MAY_BE_LOWER_LINE = /^(?=(.*\d){2}).{2,5}$/;
const MAY_BE_PART = /^(?=(.*\d){2}).{3,8}$/;
/** A cross-border vehicle's two plates, side by side, are found as one line. */
const MAY_BE_PAIR = /^(?=.*Z)(?=(.*\d){5}).{10,15}$/;

/** So short for its height that it may hold two lines. */
const isSquat = ({ length, height }: Box) => length < 2.3 * height;

function pooled(box: Box, cuts: Reading[][]): Sighting {
  const sums = new Map<string, Reading>();
  for (const reading of cuts.flat()) {
    const confidence = reading.confidence / cuts.length;
    const before = sums.get(reading.plate)?.confidence ?? 0;
    sums.set(reading.plate, { ...reading, confidence: Math.min(1, before + confidence) });
  }
  const readings = [...sums.values()].sort((a, b) => b.confidence - a.confidence);
  const belief = readings.reduce((sum, { confidence }) => sum + confidence, 0);
  return { box, readings, belief: Math.min(1, belief) };
}

/** Tries cuts until the answer is clear, or clearly nothing. */
async function settle(box: Box, spellCut: (cut: Cut) => Promise<Reading[]>): Promise<Sighting> {
  const cuts: Reading[][] = [];
  for (const cut of CUTS) {
    cuts.push(await spellCut(cut));
    const { readings, belief } = pooled(box, cuts);
    const lead = (readings[0]?.confidence ?? 0) - (readings[1]?.confidence ?? 0);
    if (lead * cuts.length > CLEAR_LEAD || (cuts.length > 1 && belief < HOPELESS)) break;
  }
  return pooled(box, cuts);
}

function isAbove(lower: Box, upper: Box): boolean {
  const { along, down } = offset(lower, upper);
  const size = upper.height / lower.height;
  const isNear = Math.abs(along) < lower.length / 4 && down > -1.4 * lower.height;
  return isNear && down < -0.35 * lower.height && size > 0.4 && size < 1.5;
}

/** The ways in which this box may be the lower line of a plate, or both of its lines. */
function twoLines(picture: Picture, box: Box, others: Box[]): [upper: Box, lower: Box][] {
  const line = (down: number, height: number, length: number) => ({
    ...moved(box, 0, down * box.height),
    height: height * box.height,
    length: length * box.length,
  });
  const found = others.find((other) => isAbove(box, other));
  const pairs: [Box, Box][] = found ? [[{ ...found, angle: box.angle }, box]] : [];
  if (isSquat(box)) {
    const parting = partingOf(picture, box);
    const [upper, lower] = [0.42 + parting, 0.42 - parting];
    pairs.push([line(parting - upper / 2, upper, 0.65), line(parting + lower / 2, lower, 0.95)]);
  }
  // The detector often misses two letters on their own.
  return [...pairs, [line(-0.78, 0.85, 0.7), box]];
}

/** Gives the function that reads one box of a picture as a plate, on one line or two. */
export function createSighter(models: Models) {
  const toSteps = stepsOver(models.symbols);

  function lineAt(picture: Picture, box: Box, slant = slantOf(picture, box)): Line {
    const read = new Map<Cut, Step[]>();
    return async (cut) => {
      const steps =
        read.get(cut) ?? toSteps(await models.readLine(cutStrip(picture, box, slant, cut)));
      read.set(cut, steps);
      return steps;
    };
  }

  async function onTwoLines(picture: Picture, box: Box, line: Line, others: Box[], best: Sighting) {
    for (const [upperBox, lowerBox] of twoLines(picture, box, others)) {
      if (best.belief > 0.5) break;
      const lower = lowerBox === box ? line : lineAt(picture, lowerBox);
      if (!MAY_BE_LOWER_LINE.test(plainText(await lower(FIRST_CUT)))) continue;
      const upper = lineAt(picture, upperBox, slantOf(picture, lowerBox));
      const ground = groundOf(picture, lowerBox);
      const sighting = await settle(box, async (cut) =>
        spellPlates(ground, await lower(cut), await upper(cut)),
      );
      if (sighting.belief > best.belief) best = sighting;
    }
    return best;
  }

  return async (picture: Picture, box: Box, others: Box[]) => {
    const line = lineAt(picture, box);
    const text = plainText(await line(FIRST_CUT));
    let best = pooled(box, []);
    if (MAY_BE_PLATE.test(text)) {
      const ground = groundOf(picture, box);
      best = await settle(box, async (cut) => spellPlates(ground, await line(cut)));
    }
    if (MAY_BE_LOWER_LINE.test(text) || (isSquat(box) && box.length > box.height))
      best = await onTwoLines(picture, box, line, others, best);
    return { ...best, mayBePart: MAY_BE_PART.test(text), mayBePair: MAY_BE_PAIR.test(text) };
  };
}
