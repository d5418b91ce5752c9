import { PROVINCES, type Region } from '@carwash/core/plates';
import { LAYOUTS, LOOK_ALIKES, NEVER_ISSUED, SMUDGES, type Layout } from './layouts';
import type { Step } from './steps';
import type { Ground } from './strip';

export interface Reading {
  plate: string;
  region: Region;
  confidence: number;
}

const BEAM = 5;
const NEGLIGIBLE = 1e-4;
/** A Chinese character that the model could not name is still a sign of a province there. */
const UNNAMED_HAN = 0.3;
/** Only mainland plates are blue or green, so there even a letter is likely a province. */
const MISREAD_PROVINCE = 0.7;
const MISSING_DASH = 0.4;

type Choice = [character: string, chance: number];
type Chooser = (step: Step, slot: string) => Choice[];

const isHan = (slot: string) => slot > '\u4e00';

/** What may be written in a slot at this step, and with what chance. */
function choices({ characters, han, gap }: Step, slot: string, ground: Ground): Choice[] {
  const chanceOf = (character: string) => characters.get(character) ?? 0;
  const named = isHan(slot) ? [...slot].reduce((sum, each) => sum + chanceOf(each), 0) : 0;
  const smudge = SMUDGES[slot];
  const isMainland = slot === PROVINCES && (ground === 'blue' || ground === 'green');
  const misread = isMainland ? MISREAD_PROVINCE * (1 - gap - named) : UNNAMED_HAN * (han - named);
  const unnamed = named > 0 && !smudge ? misread / named : 0;
  return [...slot]
    .map((character): Choice => {
      let chance = chanceOf(character) * (1 + unnamed);
      chance += (smudge?.[character] ?? 0) * (1 - gap - named);
      for (const [other, belief] of Object.entries(LOOK_ALIKES[character] ?? {}))
        if (!slot.includes(other)) chance += belief * chanceOf(other);
      return [character, chance];
    })
    .filter(([, chance]) => chance > NEGLIGIBLE);
}

interface Spelling {
  /** The chances of the text so far, by whether the last step was a gap. */
  afterGap: number;
  afterCharacter: number;
}
const total = ({ afterGap, afterCharacter }: Spelling) => afterGap + afterCharacter;

/** CTC beam search, where each character must fit its slot and none may be passed over. */
function spell(steps: Step[], slots: string[], choose: Chooser): [string, number][] {
  let beam: [string, Spelling][] = [['', { afterGap: 1, afterCharacter: 0 }]];
  for (const step of steps) {
    if (beam.length === 0) break;
    const next = new Map<string, Spelling>();
    const add = (text: string, ending: keyof Spelling, chance: number) => {
      if (chance < NEGLIGIBLE) return;
      const spelling = next.get(text) ?? { afterGap: 0, afterCharacter: 0 };
      spelling[ending] += chance;
      next.set(text, spelling);
    };
    for (const [text, spelling] of beam) {
      const [last, lastSlot, slot] = [text.at(-1), slots[text.length - 1], slots[text.length]];
      add(text, 'afterGap', total(spelling) * step.gap);
      for (const [character, chance] of lastSlot ? choose(step, lastSlot) : [])
        if (character === last) add(text, 'afterCharacter', spelling.afterCharacter * chance);
      for (const [character, chance] of slot ? choose(step, slot) : []) {
        const before = character === last ? spelling.afterGap : total(spelling);
        add(text + character, 'afterCharacter', before * chance);
      }
    }
    // The best of each length, so that a faint province is still there when the rest needs it.
    const kept: number[] = [];
    beam = [...next]
      .sort((a, b) => total(b[1]) - total(a[1]))
      .filter(([{ length }]) => {
        kept[length] = (kept[length] ?? 0) + 1;
        return kept[length] <= BEAM;
      });
  }
  return beam.flatMap(([text, spelling]): [string, number][] =>
    text.length === slots.length ? [[text, total(spelling)]] : [],
  );
}

/** Layouts share most of their slots, so each is worked out once. */
function chooserOn(ground: Ground): Chooser {
  const known = new Map<Step, Record<string, Choice[]>>();
  return (step, slot) => {
    const bySlot = known.get(step) ?? {};
    known.set(step, bySlot);
    return (bySlot[slot] ??= choices(step, slot, ground));
  };
}

const withDashes = (text: string, { dashes }: Layout) =>
  [...text].map((character, at) => (dashes.includes(at) ? `-${character}` : character)).join('');

/** Every plate that one line, or one line above another, may spell. */
export function spellPlates(ground: Ground, line: Step[], above?: Step[]): Reading[] {
  const choose = chooserOn(ground);
  const dash = Math.max(...line.slice(2, -2).map((step) => step.dash), 0);
  return LAYOUTS.flatMap((layout) => {
    const { slots, region, topLine } = layout;
    if (above && !topLine) return [];
    const tops = above ? spell(above, slots.slice(0, topLine), choose) : [['', 1] as const];
    const rests = tops.length ? spell(line, slots.slice(above ? topLine : 0), choose) : [];
    const dashed = layout.dashes.length ? MISSING_DASH + (1 - MISSING_DASH) * dash : 1;
    const undashed = region === 'HK' ? 1 - dash / 2 : 1;
    const weight = layout.weight * layout.grounds[ground] * dashed * undashed;
    return tops.flatMap(([top, topChance]) =>
      rests.map(([rest, chance]) => ({
        plate: withDashes(top + rest, layout),
        region,
        confidence: Math.min(1, topChance * chance) * weight,
      })),
    );
  }).filter(({ plate }) => !NEVER_ISSUED.test(plate));
}
