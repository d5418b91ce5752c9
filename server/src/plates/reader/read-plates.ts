import { plateKey } from '@carwash/core/plates';
import { holds, moved, textBoxes, type Box } from './boxes';
import type { Models } from './models';
import { resized, type Picture } from './picture';
import { createSighter, type Sighting } from './sightings';
import type { Reading } from './spell';
import { closeUp } from './strip';

/** The detector sees the picture at about `side` × `side` pixels. */
interface Pass {
  side: number;
  brighten: boolean;
}

/** The usual plate, then one that is far away or in shadow, then one that fills the frame. */
const PASSES: Pass[] = [
  { side: 384, brighten: false },
  { side: 736, brighten: true },
  { side: 160, brighten: true },
];
const CLOSE_UP = { width: 480, height: 320 };
const CLOSE_PASS: Pass = { side: 224, brighten: true };
const MOST_CLOSE_UPS = 2;
const MOST_BOXES = 10;
/** Beliefs: enough to offer, and enough to stop looking. */
const PLAUSIBLE = 0.1;
const CONVINCING = 0.35;
/** Of its sighting's belief, for a reading other than the best to be worth a look. */
const LEAST_SHARE = 0.08;
const MOST_READINGS = 5;

const isConvincing = ({ belief }: Sighting) => belief >= CONVINCING;
const bestOf = ({ readings }: Sighting) => readings[0]?.confidence ?? 0;
const sizeOf = ({ length, height }: Box) => Math.sqrt(length * height);

/** A faint reading with no rival is right more often than a strong one with several. */
const clarity = (sighting: Sighting) => bestOf(sighting) / sighting.belief ** 0.7;

const halves = (box: Box) =>
  [-1, 1].map((side) => ({ ...moved(box, (side * box.length) / 4, 0), length: box.length / 2 }));

/** A phone that points down may not know which way is up, so a standing line is read both ways. */
function waysUp(box: Box): Box[] {
  if (box.height < 1.8 * box.length) return [box];
  const lying = { ...box, length: box.height, height: box.length };
  return [1, -1].map((turn) => ({ ...lying, angle: box.angle + (turn * Math.PI) / 2 }));
}

/** Each plate's best reading, the nearest car's first, and then their other readings. */
function ranked(sightings: Sighting[]): Reading[] {
  const plausible = sightings
    .filter(({ belief }) => belief >= PLAUSIBLE)
    .sort((a, b) => bestOf(b) - bestOf(a));
  const plates = plausible.filter(
    ({ box }, at) => !plausible.slice(0, at).some((better) => holds(better.box, box)),
  );
  // Two plates of about one size are on one car. A much smaller one is on another.
  const near = 0.7 * Math.max(...plates.map(({ box }) => sizeOf(box)));
  const score = (plate: Sighting) => clarity(plate) * Math.min(1, sizeOf(plate.box) / near) ** 3;
  plates.sort((a, b) => score(b) - score(a));
  const others = plausible
    .flatMap(({ readings, belief }) =>
      readings.filter(({ confidence }) => confidence >= LEAST_SHARE * belief),
    )
    .sort((a, b) => b.confidence - a.confidence);
  const all = [...plates.flatMap(({ readings }) => readings.slice(0, 1)), ...others];
  const keys = all.map(({ plate }) => plateKey(plate));
  return all
    .filter(({ plate }, at) => keys.indexOf(plateKey(plate)) === at)
    .slice(0, MOST_READINGS);
}

export function createPlateReader(models: Models) {
  const sight = createSighter(models);

  async function findText(picture: Picture, { side, brighten }: Pass) {
    const scale = side / Math.sqrt(picture.width * picture.height);
    // The detector takes multiples of 32.
    const fit = (pixels: number) =>
      32 * Math.max(1, Math.round(Math.min(pixels * scale, 2 * side) / 32));
    const [width, height] = [fit(picture.width), fit(picture.height)];
    const marks = await models.markText(await resized(picture, width, height, { brighten }));
    return textBoxes(marks, width, [picture.width / width, picture.height / height]);
  }

  async function sightAll(picture: Picture, pass: Pass) {
    const boxes = await findText(picture, pass);
    const sightings: Awaited<ReturnType<typeof sight>>[] = [];
    for (const box of boxes.slice(0, MOST_BOXES).flatMap(waysUp)) {
      const found = sightings.find(isConvincing);
      // What is left is small print, or cars in the distance.
      if (found && sizeOf(box) < sizeOf(found.box) / 2) break;
      const whole = await sight(picture, box, boxes);
      sightings.push(whole);
      for (const half of whole.mayBePair ? halves(box) : [])
        sightings.push(await sight(picture, half, []));
    }
    return sightings;
  }

  /** Seen level and from near, a plate that was cut short or tilted is found whole. */
  async function lookCloser(picture: Picture, part: Box): Promise<Sighting[]> {
    const length = Math.max(2 * part.length, 6 * part.height);
    const around = { ...part, length, height: (length * CLOSE_UP.height) / CLOSE_UP.width };
    const view = closeUp(picture, around, CLOSE_UP.width, CLOSE_UP.height);
    const scale = length / view.width;
    return (await sightAll(view, CLOSE_PASS)).map(({ box, ...sighting }) => ({
      ...sighting,
      box: {
        ...moved(around, (box.x - view.width / 2) * scale, (box.y - view.height / 2) * scale),
        length: box.length * scale,
        height: box.height * scale,
      },
    }));
  }

  return async (picture: Picture): Promise<Reading[]> => {
    const sightings: Sighting[] = [];
    const searched: Box[] = [];
    for (const pass of PASSES) {
      const seen = await sightAll(picture, pass);
      sightings.push(...seen);
      for (const { box, mayBePart } of seen.sort((a, b) => b.belief - a.belief)) {
        if (sightings.some(isConvincing) || searched.length === MOST_CLOSE_UPS) break;
        if (!mayBePart || searched.some((before) => holds(before, box))) continue;
        searched.push(box);
        sightings.push(...(await lookCloser(picture, box)));
      }
      if (sightings.some(isConvincing)) break;
    }
    return ranked(sightings);
  };
}
