import { shopDay, type Day } from '@carwash/core/shop-time';

/** The server's only clock. SQL takes the time as a parameter. */
export const now = (): Date => new Date();

export const today = (): Day => shopDay(now());
