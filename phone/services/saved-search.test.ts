import { PART_BYTES, readPart, SAVED_CUSTOMERS, stampsOf } from '@carwash/core/saved-list';
import { searchTerm } from '@carwash/core/search';
import { afterEach, expect, it, vi } from 'vitest';
import { savedCrowd } from '@/test/saved-crowd';
import {
  entriesOf,
  exactMatches,
  listed,
  nearMatches,
  savedMember,
  savedVehicle,
} from './saved-search';

afterEach(() => void vi.useRealTimers());

const bytesOf = (parts: { text: string }[]) => parts.map(({ text }) => Buffer.byteLength(text));
const platesOf = (entries: Parameters<typeof listed>[0][]) =>
  entries.map((entry) => listed(entry).plates[0]);
const parts = savedCrowd(600);
const entries = entriesOf(parts);

it("fits 10,000 customers with the longest names, three cars and three cards in Android's limits", () => {
  const heavy = savedCrowd(SAVED_CUSTOMERS, { nameLength: 40, cars: 3, cards: 3 });
  expect(bytesOf(heavy).reduce((a, b) => a + b)).toBeLessThan(5_200_000);
  expect(entriesOf(heavy)).toHaveLength(SAVED_CUSTOMERS);
});

it('leaves out those seen longest ago, and remembers that it did, when even more is held', () => {
  const heavy = savedCrowd(SAVED_CUSTOMERS, { nameLength: 40, cars: 8, cards: 8 });
  expect(Math.max(...bytesOf(heavy))).toBeLessThanOrEqual(PART_BYTES);
  expect(heavy.flatMap(({ text }) => stampsOf(readPart(text)))).toHaveLength(SAVED_CUSTOMERS);
  expect(savedVehicle(heavy, '粤A20000')).toBeDefined();
  expect(savedVehicle(heavy, '粤A10001')).toBeUndefined();
});

it('searches newest first, by group and by absence', () => {
  expect(platesOf(exactMatches(entries, searchTerm('粤a·1059')))).toEqual(
    Array.from({ length: 10 }, (_, at) => `粤A${10_599 - at}`),
  );
  const groupId = entries[0]!.saved[5][0];
  expect(platesOf(exactMatches(entries, '粤a1059', { groupId }))).toEqual(['粤A10595', '粤A10590']);
  vi.useFakeTimers({ now: Date.UTC(2026, 0, 31, 0, 3) });
  expect(platesOf(exactMatches(entries, '', { notSeenDays: 30 }))).toEqual([
    '粤A10002',
    '粤A10001',
  ]);
});

it('looks up a whole plate only, and expires a saved card by the day', () => {
  expect(savedVehicle(parts, '粤A1012')).toBeUndefined();
  const { customerId } = savedVehicle(parts, '粤ａ·10123')!;
  vi.useFakeTimers({ now: new Date('2028-01-01T23:59:59+08:00') });
  expect(savedMember(parts, customerId)?.cards).toMatchObject([
    { status: 'active', balanceFen: 123_400 },
  ]);
  vi.advanceTimersByTime(1000);
  expect(savedMember(parts, customerId)?.cards).toMatchObject([{ status: 'expired' }]);
});

it('puts the nearest first when a character is wrong', async () => {
  const near = await nearMatches(entries, searchTerm('粤A1O123'), new AbortController().signal);
  expect(platesOf(near)[0]).toBe('粤A10123');
});
