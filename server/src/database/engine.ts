import type { Db } from './db';

/** Only `server` and `restore` create a database. `backup` also accepts one not yet upgraded. */
export type Role = 'server' | 'command' | 'backup' | 'restore';

export interface Engine {
  db: Db;
  /** Runs long reading work on one consistent view, without holding up charges. */
  snapshot<T>(work: (view: Db) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}
