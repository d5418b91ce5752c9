import { startSender } from '../sms/sender';
import type { Subject } from '../subject';
import { repeat } from '../worker';
import { bannerRoutes } from './banner';
import { bindingRoutes } from './binding';
import { callbackRoutes } from './callback';
import { contentRoutes } from './content';
import { noticeCourier } from './courier';
import { dailyCommand } from './daily-command';
import { linkRoutes } from './link-codes';
import { queueRemindersIfDue } from './reminders';
import { failUndelivered } from './undelivered';

const REMINDER_CHECK_MS = 15_000;
const UNDELIVERED_CHECK_MS = 2000;

export const officialAccount: Subject = {
  routes(api, context) {
    bindingRoutes(api, context);
    callbackRoutes(api, context);
    linkRoutes(api, context);
    contentRoutes(api, context);
    bannerRoutes(api, context);
  },
  workers(context) {
    const { db, log } = context;
    return [
      startSender(context, 'oa', noticeCourier(context)),
      repeat('reminders', REMINDER_CHECK_MS, log, (stopping) => queueRemindersIfDue(db, stopping)),
      repeat('undelivered notices', UNDELIVERED_CHECK_MS, log, () => failUndelivered(db)),
    ];
  },
  commands: dailyCommand,
};
