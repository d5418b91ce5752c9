import { setTimeout as sleep } from 'node:timers/promises';
import type { Command } from 'commander';
import { sql } from 'kysely';
import type { Context } from '../context';
import { failAbandoned } from '../sms/outbox';
import { ABANDONED_AFTER_MS, startSender } from '../sms/sender';
import type { WithContext } from '../subject';
import { noticeCourier } from './courier';
import { queueReminders } from './reminders';

const RECHECK_MS = 100;

/** A running server may take some of them, so this waits for the outbox and not for its own work. */
async function sendQueuedReminders(context: Context) {
  const { db } = context;
  const waiting = db
    .selectFrom('messages')
    .select('id')
    .where(sql<boolean>`channel = 'oa' and status = 'queued' and template = 'reminder'`)
    .limit(1);
  const sender = startSender(context, 'oa', noticeCourier(context));
  try {
    while (await waiting.executeTakeFirst()) {
      await failAbandoned(db, ABANDONED_AFTER_MS);
      await sleep(RECHECK_MS);
    }
  } finally {
    await sender.stop();
  }
}

async function runDaily(context: Context) {
  const ids = await queueReminders(context.db);
  await sendQueuedReminders(context);
  const { sent } = await context.db
    .selectFrom('messages')
    .select(({ fn }) => fn.countAll<number>().as('sent'))
    .where(sql<boolean>`id = any (${ids}::uuid[]) and status = 'sent'`)
    .executeTakeFirstOrThrow();
  console.log(`Reminders: ${sent} sent, ${ids.length - sent} failed.`);
}

export function dailyCommand(program: Command, withContext: WithContext): void {
  program
    .command('daily')
    .description("send today's insurance and inspection reminders now, each once")
    .action(() => withContext(runDaily));
}
