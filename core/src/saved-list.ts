// The customer list that a phone keeps for lookups without a connection. It is cut into parts,
// and a part is one piece of text: the same on the wire, in the store and on disk.

import type { CustomerDetail, Vehicle } from './api/customers';
import type { Card } from './api/ledger';
import { statusOn, type CardType } from './cards';
import { regions } from './plates';
import { DAY_MS, MINUTE_MS, type Day } from './shop-time';

export const SAVED_CUSTOMERS = 10_000;
export const SAVED_PARTS = 64;
/** Several times a part's share. */
export const MOST_IN_PART = 500;
/** Under 5.2 MB in all: Android gives AsyncStorage 6 MB, and a browser 5.2 million characters. */
export const PART_BYTES = 81_000;

type Terms = 'type' | 'name' | 'uses' | 'serviceName';
type Holdings = 'balanceFen' | 'bonusBalanceFen' | 'usesLeft' | 'expiresAt';

/** What the member screen shows. A saved card has no id, so nothing can be charged to it. */
export interface MemberView extends Pick<CustomerDetail, 'id' | 'name' | 'phone' | 'lastVisitAt'> {
  vehicles: Omit<Vehicle, 'customerId' | 'unusualPlate'>[];
  cards: Pick<Card, Terms | Holdings | 'status'>[];
}

type DayNumber = number | null;

/** On disk a `Word` is a number into its part's words, since many customers share each. */
export type SavedCustomer<Word = string> = [
  /** Changes whenever anything about the customer does. */
  stamp: number,
  id: string,
  name: string | null,
  phone: string | null,
  /** Of the last visit, or negative and of their creation if they never came. */
  seenMinute: number,
  groupIds: Word[],
  vehicles: [
    id: string,
    plate: string,
    region: number,
    insurance: DayNumber,
    inspection: DayNumber,
  ][],
  cards: [
    terms: Word,
    balance: number,
    bonus: number,
    usesLeft: number | null,
    expires: DayNumber,
  ][],
];

interface Part {
  customers: SavedCustomer[];
  /** Stamps of those who did not fit, so that they are not downloaded again. */
  leftOut: number[];
}

const DIGITS = '-0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ_abcdefghijklmnopqrstuvwxyz';

/** 22 characters for a UUID's 36. */
const shortId = (id: string) =>
  `${id.replaceAll('-', '')}0`.replace(/.../g, (hex) => {
    const bits = parseInt(hex, 16);
    return DIGITS.charAt(bits >> 6) + DIGITS.charAt(bits & 63);
  });

export function fullId(short: string): string {
  let hex = '';
  for (let at = 0; at < short.length; at += 2) {
    const bits = DIGITS.indexOf(short.charAt(at)) * 64 + DIGITS.indexOf(short.charAt(at + 1));
    hex += bits.toString(16).padStart(3, '0');
  }
  return hex.replace(/(.{8})(.{4})(.{4})(.{4})(.{12})./, '$1-$2-$3-$4-$5');
}

const dayNumber = (day: Day | null) => (day === null ? null : Date.parse(day) / DAY_MS);
const dayOf = (days: DayNumber) =>
  days === null ? null : new Date(days * DAY_MS).toISOString().slice(0, 10);

export function toSaved(
  member: MemberView & Pick<CustomerDetail, 'groupIds' | 'createdAt'> & { stamp: number },
): SavedCustomer {
  const minute = Math.floor(Date.parse(member.lastVisitAt ?? member.createdAt) / MINUTE_MS);
  return [
    member.stamp,
    shortId(member.id),
    member.name,
    member.phone,
    member.lastVisitAt ? minute : -minute,
    member.groupIds,
    member.vehicles.map(({ id, plate, region, insuranceDue, inspectionDue }) => [
      shortId(id),
      plate,
      regions.indexOf(region),
      dayNumber(insuranceDue),
      dayNumber(inspectionDue),
    ]),
    member.cards.map((card) => [
      JSON.stringify([card.type, card.name, card.uses, card.serviceName]),
      card.balanceFen,
      card.bonusBalanceFen,
      card.usesLeft,
      dayNumber(card.expiresAt),
    ]),
  ];
}

export function fromSaved(saved: SavedCustomer, today: Day): MemberView {
  const [, id, name, phone, seenMinute, , vehicles, cards] = saved;
  return {
    id: fullId(id),
    name,
    phone,
    lastVisitAt: seenMinute > 0 ? new Date(seenMinute * MINUTE_MS).toISOString() : null,
    vehicles: vehicles.map(([id, plate, region, insurance, inspection]) => ({
      id: fullId(id),
      plate,
      region: regions[region] ?? 'mainland',
      insuranceDue: dayOf(insurance),
      inspectionDue: dayOf(inspection),
    })),
    cards: cards.map(([terms, balanceFen, bonusBalanceFen, usesLeft, expires]) => {
      const [type, name, uses, serviceName] = JSON.parse(terms) as [
        CardType,
        string,
        number | null,
        string | null,
      ];
      const expiresAt = dayOf(expires);
      const status = statusOn({ status: 'active', expiresAt }, today);
      return {
        type,
        name,
        uses,
        serviceName,
        balanceFen,
        bonusBalanceFen,
        usesLeft,
        expiresAt,
        status,
      };
    }),
  };
}

export const seenAtMs = ([, , , , seenMinute]: SavedCustomer): number =>
  Math.abs(seenMinute) * MINUTE_MS;

function reword<From, To>(
  customer: SavedCustomer<From>,
  word: (from: From) => To,
): SavedCustomer<To> {
  const [stamp, id, name, phone, seen, groups, vehicles, cards] = customer;
  const reworded = cards.map(([terms, ...held]): SavedCustomer<To>[7][number] => [
    word(terms),
    ...held,
  ]);
  return [stamp, id, name, phone, seen, groups.map(word), vehicles, reworded];
}

export function writePart({ customers, leftOut }: Part): string {
  const words = new Map<string, number>();
  function numberOf(word: string) {
    const number = words.get(word) ?? words.size;
    words.set(word, number);
    return number;
  }
  const rows = customers.map((customer) => reword(customer, numberOf));
  return JSON.stringify([rows, [...words.keys()], leftOut]);
}

export function readPart(text = '[[],[],[]]'): Part {
  const [rows, words, leftOut] = JSON.parse(text) as [SavedCustomer<number>[], string[], number[]];
  return { customers: rows.map((row) => reword(row, (number) => words[number] ?? '')), leftOut };
}

export const stampsOf = ({ customers, leftOut }: Part): number[] =>
  customers.map(([stamp]) => stamp).concat(leftOut);

/** In UTF-8, at most. */
const bytesOf = (text: string) => text.length + 2 * text.replace(/[ -~]+/g, '').length;

/** The part after the server's changes. Past `PART_BYTES`, those seen longest ago are left out. */
export function updatePart(held: Part, changes: { gone: number[]; added: string }): string {
  const gone = new Set(changes.gone);
  const customers = held.customers
    .filter(([stamp]) => !gone.has(stamp))
    .concat(readPart(changes.added).customers)
    .sort((a, b) => seenAtMs(b) - seenAtMs(a));
  const leftOut = held.leftOut.filter((stamp) => !gone.has(stamp));
  for (;;) {
    const text = writePart({ customers, leftOut });
    const excess = bytesOf(text) / PART_BYTES - 1;
    if (excess <= 0 || customers.length === 0) return text;
    const dropped = customers.splice(-Math.ceil((customers.length * excess) / (excess + 2)));
    leftOut.push(...dropped.map(([stamp]) => stamp));
  }
}
