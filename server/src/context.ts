import type { EventEmitter } from 'node:events';
import type { Channel } from '@carwash/core/api/messages';
import type { Logger } from 'pino';
import type { Db } from './database/db';
import type { Settings } from './settings';

/** What routes, workers and commands are given. */
export interface Context {
  db: Db;
  settings: Settings;
  log: Logger;
  /** From `SECRET_KEY`, or generated beside the embedded database. */
  secretKey: string;
  /** Where callbacks and links point, with no trailing slash. */
  publicUrl(): string;
  /** Hints within this process only. Workers also poll, for other processes' work. */
  signals: EventEmitter<Record<`queued:${Channel}`, []>>;
}
