import { PROVINCES, type Region } from '@carwash/core/plates';
import type { Ground } from './strip';

export const DIGITS = '0123456789';
export const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const without = (all: string, some: string) => all.replace(new RegExp(`[${some}]`, 'g'), '');

/** What each sign in a pattern stands for. Any other sign is itself. */
const SLOTS: Record<string, string> = {
  p: PROVINCES,
  c: without(LETTERS, 'I'),
  l: without(LETTERS, 'IO'),
  h: without(LETTERS, 'IOQ'),
  e: 'ABCDEFGHJK',
  d: DIGITS,
  n: without(DIGITS, '0'),
  x: DIGITS + without(LETTERS, 'IO'),
  s: '学警挂',
  b: '港澳',
};

/** A plate as it is really issued, which is stricter than what staff may type. */
export interface Layout {
  region: Region;
  /** The characters allowed at each place. */
  slots: string[];
  /** The places that a dash comes before. */
  dashes: number[];
  /** How likely it is that text in this shape is such a plate, and not a sign or a badge. */
  weight: number;
  /** The same, for each ground. */
  grounds: Record<Ground, number>;
  /** Where it breaks when it is on two lines. */
  topLine?: number;
}

const GROUNDS: Record<Region, Layout['grounds']> = {
  mainland: { blue: 1, green: 1, light: 1, dark: 1, bare: 1 },
  HK: { blue: 0.02, green: 0.1, light: 1, dark: 0.4, bare: 0.05 },
  MO: { blue: 0.3, green: 0.02, light: 0.5, dark: 1, bare: 0.05 },
  TW: { blue: 0.02, green: 0.2, light: 1, dark: 0.5, bare: 0.05 },
};

function layout(region: Region, pattern: string, weight: number, topLine?: number): Layout {
  const signs = [...pattern];
  return {
    region,
    slots: signs.filter((sign) => sign !== '-').map((sign) => SLOTS[sign] ?? sign),
    dashes: signs.flatMap((sign, at) => (sign === '-' ? [at] : [])).map((at, nth) => at - nth),
    weight,
    grounds: GROUNDS[region],
    topLine,
  };
}

export const LAYOUTS: Layout[] = [
  // Green plates have eight characters, so seven there most likely means that one was missed.
  { ...layout('mainland', 'pcxxxxx', 1, 2), grounds: { ...GROUNDS.mainland, green: 0.3 } },
  layout('mainland', 'pcexdddd', 1),
  layout('mainland', 'pcddddde', 0.7),
  layout('mainland', 'pcxxxxs', 1, 2),
  {
    ...layout('mainland', '粤Zxxxxb', 1),
    grounds: { blue: 0.5, green: 0.1, light: 0.8, dark: 1, bare: 0.5 },
  },
  layout('HK', 'hhnddd', 0.9, 2),
  // Three digits are often four, with a thin 1 missed.
  layout('HK', 'hhndd', 0.5, 2),
  layout('HK', 'hhnd', 0.3),
  layout('MO', 'Ml-dd-dd', 1, 2),
  layout('MO', 'Al-dd-dd', 0.8, 2),
  layout('MO', 'M-dd-dd', 0.5),
  layout('TW', 'lll-dddd', 0.9),
  layout('TW', 'dddd-lx', 0.9),
  layout('TW', 'dddd-dl', 0.8),
  layout('TW', 'lx-dddd', 0.8),
  layout('TW', 'dl-dddd', 0.7),
  layout('TW', 'lll-ddd', 0.4),
  layout('TW', 'ddd-lll', 0.4),
  layout('TW', 'ddd-lx', 0.3),
];

/** 粤Z comes only with 港 or 澳, and a mainland number has at most two letters. */
export const NEVER_ISSUED = /^粤Z.*[^港澳]$|^\p{Script=Han}.(\d*[A-Z]){3}/u;

/**
 * The ends of a 粤Z plate are small, and the model names them as almost anything. The Z and the
 * length give the plate away, so any character there counts for this much.
 */
export const SMUDGES: Record<string, Record<string, number>> = {
  粤: { 粤: 0.5 },
  港澳: { 港: 0.6, 澳: 0.15 },
};

/** What the model may answer for a character, and how far to believe it where that cannot be. */
export const LOOK_ALIKES: Record<string, Record<string, number>> = {
  0: { O: 1, D: 0.3, Q: 0.3, U: 0.1 },
  1: { I: 1, L: 0.1, T: 0.1 },
  2: { Z: 0.3 },
  4: { A: 0.1 },
  5: { S: 0.3 },
  6: { G: 0.2 },
  7: { T: 0.1, Z: 0.1 },
  8: { B: 0.3 },
  A: { 4: 0.1 },
  B: { 8: 0.2 },
  D: { 0: 0.2, O: 0.3 },
  G: { 6: 0.1 },
  Q: { 0: 0.1, O: 0.2 },
  S: { 5: 0.2 },
  T: { 1: 0.05, I: 0.1, 7: 0.05 },
  Z: { 2: 0.3, 7: 0.1 },
};
