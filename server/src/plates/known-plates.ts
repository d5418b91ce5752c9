import type { Candidate } from '@carwash/core/api/plates';
import { ENDINGS, plateKey, PROVINCES } from '@carwash/core/plates';
import { sql } from 'kysely';
import { shopVehicles } from '../customers/vehicles';
import type { Db } from '../database/db';
import { DIGITS, LETTERS, LOOK_ALIKES } from './reader/layouts';
import type { Reading } from './reader/spell';

const MOST_NEAR = 3;
/** A cross-border car has two plates, and the shop may know it by either. */
const READINGS_COMPARED = 2;

/** Every key that is one character off, the likeliest misreadings first. */
function keysNear(key: string): string[] {
  const edit = (at: number, removed: number, added: Iterable<string>) =>
    Array.from(added, (character) => key.slice(0, at) + character + key.slice(at + removed));
  const places = [...key].map((character, at) => ({ character, at }));
  return [
    ...edit(0, 1, PROVINCES),
    ...places.flatMap(({ character, at }) =>
      edit(at, 1, Object.keys(LOOK_ALIKES[character] ?? {})),
    ),
    ...edit(0, 0, PROVINCES),
    ...edit(key.length - 1, 1, ENDINGS),
    ...edit(key.length, 0, DIGITS + LETTERS + ENDINGS),
    ...places.flatMap(({ at }) => edit(at, 1, [...DIGITS, ...LETTERS, ''])),
    ...places.flatMap(({ at }) => edit(at, 0, DIGITS + LETTERS)),
  ];
}

/** One index probe a key. Without the limit, the planner may test every vehicle against every key. */
async function vehiclesByKey(db: Db, shopId: string, keys: string[]) {
  const vehicle = shopVehicles(db, shopId)
    .where('plateKey', '=', sql<string>`wanted.key`)
    .limit(1);
  const { rows } = await sql<Pick<Reading, 'plate' | 'region'> & { key: string }>`
    select wanted.key, found.plate, found.region
    from unnest(${keys}::text[]) as wanted (key), lateral ${vehicle} as found`.execute(db);
  return new Map(rows.map(({ key, ...spelled }) => [key, spelled]));
}

/**
 * Marks the readings that the shop knows, and adds its plates that are nearly what was read.
 * The order stays the reader's: a stranger's plate can be one character from a member's.
 */
export async function withKnownPlates(
  db: Db,
  shopId: string,
  readings: Reading[],
): Promise<Candidate[]> {
  if (readings.length === 0) return [];
  const keys = readings.map(({ plate }) => plateKey(plate));
  const known = await vehiclesByKey(db, shopId, keys);
  const read = readings.map(({ plate, region, confidence }) => {
    const vehicle = known.get(plateKey(plate));
    const rounded = Math.round(confidence * 1000) / 1000;
    return { plate, region, ...vehicle, confidence: rounded, known: !!vehicle, near: false };
  });
  if (read[0]?.known) return read;

  const nearKeys = [...new Set(keys.slice(0, READINGS_COMPARED).flatMap(keysNear))];
  const nearby = await vehiclesByKey(db, shopId, nearKeys);
  const near = nearKeys
    .flatMap((key) => (keys.includes(key) ? [] : (nearby.get(key) ?? [])))
    .slice(0, MOST_NEAR)
    .map((vehicle) => ({ ...vehicle, confidence: 0, known: true, near: true }));
  return [...read, ...near];
}
