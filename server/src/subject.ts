import type { Command } from 'commander';
import type { Context } from './context';
import type { Db } from './database/db';
import type { Api } from './http/api';
import type { Worker } from './worker';

/** Opens the existing database for one operator command, whether or not the server is running. */
export type WithContext = (work: (context: Context) => Promise<void>) => Promise<void>;

/** What one folder of the server contributes. `subjects.ts` lists them all. */
export interface Subject {
  routes?(api: Api, context: Context): void;
  workers?(context: Context): Worker[];
  commands?(program: Command, withContext: WithContext): void;
  /** One line for each balance that differs from its ledger. */
  audit?(db: Db): Promise<string[]>;
}
