import type { CustomerRow } from '@carwash/core/api/customers';
import { plateKey } from '@carwash/core/plates';
import {
  fromSaved,
  fullId,
  readPart,
  seenAtMs,
  stampsOf,
  type SavedCustomer,
} from '@carwash/core/saved-list';
import { searchText } from '@carwash/core/search';
import { DAY_MS, shopDay } from '@carwash/core/shop-time';
import { weakMapMemoize } from '@reduxjs/toolkit';
import Fuse from 'fuse.js';

const SHORTEST_ENDING = 3;
const NEAR_MATCHES = 20;
const NEAR_SLICE = 250;
/** Lets one character in three be wrong. */
const NEARNESS = 0.34;

/** The text is boxed so that what is read from it can be remembered for as long as it is held. */
interface HeldPart {
  text: string;
}
export type HeldParts = Record<number, HeldPart>;

export interface Entry {
  id: string;
  text: string;
  saved: SavedCustomer;
}

export interface Filters {
  groupId?: string;
  notSeenDays?: number;
}

export type Listed = Pick<
  CustomerRow,
  'id' | 'name' | 'phone' | 'plates' | 'cardCount' | 'lastVisitAt'
>;

export const openPart = weakMapMemoize((held: HeldPart) => {
  const part = readPart(held.text);
  const entries = part.customers.map((saved): Entry => {
    const [, id, name, phone, , , vehicles] = saved;
    const plates = vehicles.map(([, plate]) => plate);
    return { id: fullId(id), text: searchText(name, phone, plates), saved };
  });
  return { entries, sum: stampsOf(part).reduce((sum, stamp) => sum + stamp, 0) };
});

export const stampSum = (held: HeldPart): number => openPart(held).sum;

const unsorted = (parts: HeldParts) =>
  Object.values(parts).flatMap((held) => openPart(held).entries);

/** Newest first, as the server lists them: ids are in order of time. */
export const entriesOf = weakMapMemoize((parts: HeldParts): Entry[] =>
  unsorted(parts).sort((a, b) => (a.id < b.id ? 1 : -1)),
);

/** `term` is from `searchTerm`. */
export function exactMatches(entries: Entry[], term: string, filters: Filters = {}): Entry[] {
  const { groupId, notSeenDays } = filters;
  const since = notSeenDays && Date.now() - notSeenDays * DAY_MS;
  return entries.filter(({ text, saved }) => {
    if (!text.includes(term)) return false;
    const [, , , , , groupIds] = saved;
    return (!groupId || groupIds.includes(groupId)) && (!since || seenAtMs(saved) < since);
  });
}

/** People give the last digits of a phone or plate, which many other numbers have in the middle. */
export function endingsFirst<Found extends Entry | Listed>(found: Found[], term: string): Found[] {
  if (term.length < SHORTEST_ENDING) return found;
  const ends = (one: Entry | Listed) =>
    `${'saved' in one ? one.text : searchText(one.name, one.phone, one.plates)}\n`.includes(
      `${term}\n`,
    );
  return found.filter(ends).concat(found.filter((one) => !ends(one)));
}

export const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

/** Best first. fuse.js is slow on a phone, so it takes a slice at a time and can be called off. */
export async function nearMatches(entries: Entry[], term: string, signal: AbortSignal) {
  const found: { entry: Entry; score: number }[] = [];
  for (let from = 0; from < entries.length && !signal.aborted; from += NEAR_SLICE) {
    const fuse = new Fuse(entries.slice(from, from + NEAR_SLICE), {
      keys: [{ name: 'fields', getFn: ({ text }) => text.split('\n') }],
      threshold: NEARNESS,
      ignoreLocation: true,
      ignoreFieldNorm: true,
      includeScore: true,
    });
    for (const { item, score = 1 } of fuse.search(term)) found.push({ entry: item, score });
    await nextTurn();
  }
  return found
    .sort((a, b) => a.score - b.score)
    .slice(0, NEAR_MATCHES)
    .map(({ entry }) => entry);
}

const viewOf = ({ saved }: Entry) => fromSaved(saved, shopDay(new Date()));

export function listed(found: Entry | Listed): Listed {
  if (!('saved' in found)) return found;
  const { vehicles, cards, ...customer } = viewOf(found);
  const cardCount = cards.filter(({ status }) => status === 'active').length;
  return { ...customer, cardCount, plates: vehicles.map(({ plate }) => plate) };
}

export function savedMember(parts: HeldParts, id: string) {
  const entry = unsorted(parts).find((saved) => saved.id === id);
  return entry && viewOf(entry);
}

export function savedVehicle(parts: HeldParts, plate: string) {
  const key = plateKey(plate);
  for (const entry of exactMatches(unsorted(parts), key.toLowerCase())) {
    const vehicle = viewOf(entry).vehicles.find((owned) => plateKey(owned.plate) === key);
    if (vehicle) return { id: vehicle.id, customerId: entry.id };
  }
  return undefined;
}
