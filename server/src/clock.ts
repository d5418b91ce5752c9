import { shopDay, type Day } from '@carwash/core/shop-time';

let behindMs = 0;

/** The server's only clock. SQL takes the time as a parameter. */
export const now = (): Date => new Date(Date.now() - behindMs);

export const today = (): Day => shopDay(now());

/** Turns this process's clock back while `work` runs. The demonstration writes its past with it. */
export async function backAt<Result>(past: Date, work: () => Promise<Result>): Promise<Result> {
  behindMs = Date.now() - past.getTime();
  try {
    return await work();
  } finally {
    behindMs = 0;
  }
}
