import type { Db } from '../database/db';
import { subjects } from '../subjects';
import { withDatabase } from './with-database';

export async function auditEverything(db: Db): Promise<string[]> {
  const found: string[][] = [];
  for (const subject of subjects) found.push((await subject.audit?.(db)) ?? []);
  return found.flat();
}

export const audit = (): Promise<void> =>
  withDatabase('command', async (database) => {
    const differences = await database.snapshot(auditEverything);
    for (const line of differences) console.log(line);
    if (differences.length > 0) {
      throw new Error(`the audit failed; differences found: ${differences.length}`);
    }
    console.log('Every balance agrees with its ledger.');
  });
