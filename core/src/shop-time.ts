/** Shop time is Asia/Shanghai, which has kept UTC+8 all year since 1991. */
const SHOP_OFFSET = '+08:00';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A shop day, `YYYY-MM-DD`. Days compare as text. */
export type Day = string;

const wallClock = (instant: Date | string) =>
  new Date(new Date(instant).getTime() + 8 * HOUR_MS).toISOString();

export const shopDay = (instant: Date | string): Day => wallClock(instant).slice(0, 10);

/** `HH:mm` on the shop's clock. */
export const shopClock = (instant: Date | string): string => wallClock(instant).slice(11, 16);

/** `YYYY-MM-DD HH:mm` on the shop's clock. */
export const dayAndClock = (instant: Date | string): string =>
  `${shopDay(instant)} ${shopClock(instant)}`;

/** Reads `8:00`, `8：00`, `8.00` and `0800` as `08:00`. */
export const readClock = (typed: string): string =>
  typed
    .normalize('NFKC')
    .trim()
    .replace(/^(\d{1,2})[:.]?(\d{2})$/, '$1:$2')
    .padStart(5, '0');

/** The instant at which the shop's clock shows `clock` on `day`. */
export const shopInstant = (day: Day, clock = '00:00'): Date =>
  new Date(`${day}T${clock}:00${SHOP_OFFSET}`);

export const addDays = (day: Day, days: number): Day =>
  shopDay(new Date(shopInstant(day).getTime() + days * DAY_MS));

export const daysBetween = (from: Day, to: Day): number =>
  (shopInstant(to).getTime() - shopInstant(from).getTime()) / DAY_MS;
