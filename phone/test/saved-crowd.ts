import { readPart, SAVED_PARTS, toSaved, updatePart, writePart } from '@carwash/core/saved-list';
import type { SavedCustomer } from '@carwash/core/saved-list';

const idOf = (n: number) =>
  `0194${n.toString(16).padStart(4, '0')}-7a1b-7c2d-8e3f-${(n * 7919).toString(16).padStart(12, 'a')}`;
const han = (seed: number, length: number) =>
  String.fromCharCode(...Array.from({ length }, (_, at) => 20_000 + ((seed * (at + 7)) % 997)));

export const usual = { nameLength: 3, cars: 1, cards: 1 };

const savedCustomer = (n: number, { nameLength, cars, cards } = usual): SavedCustomer =>
  toSaved({
    stamp: 2 ** 39 + n,
    id: idOf(n),
    name: han(n, nameLength),
    phone: String(13_000_000_000 + ((n * 53_242_913) % 6_000_000_000)),
    createdAt: '2020-01-01T00:00:00.000Z',
    lastVisitAt: new Date(Date.UTC(2026, 0, 1, 0, n)).toISOString(),
    groupIds: [idOf(n % 5)],
    vehicles: Array.from({ length: cars }, (_, car) => ({
      id: idOf(n + car),
      plate: `粤${'ABCDEFGH'[car]}${10_000 + n}`,
      region: 'mainland',
      insuranceDue: '2027-03-01',
      inspectionDue: '2027-09-01',
    })),
    cards: Array.from({ length: cards }, (_, card) => ({
      type: 'storedBonus',
      name: han(1 + ((n + card) % 7), 12),
      uses: null,
      serviceName: han(3, 8),
      balanceFen: 123_400,
      bonusBalanceFen: 20_000,
      usesLeft: null,
      expiresAt: '2028-01-01',
      status: 'active',
    })),
  });

/** The parts that a phone would hold for this many customers, spread as unevenly as a hash does. */
export function savedCrowd(count: number, shape = usual) {
  const shares = Array.from({ length: SAVED_PARTS }, (): SavedCustomer[] => []);
  let random = 1;
  for (let n = 1; n <= count; n++) {
    random = (random * 48_271) % 2_147_483_647;
    shares[random % SAVED_PARTS]?.push(savedCustomer(n, shape));
  }
  return shares.map((customers) => ({
    text: updatePart(readPart(), { gone: [], added: writePart({ customers, leftOut: [] }) }),
  }));
}
