import type { Subject } from '../subject';
import { repeat } from '../worker';
import { auditSmsBalances } from './audit';
import { codeCommands } from './commands';
import { textCourier } from './courier';
import { kannel } from './kannel';
import { noticeLowBalances } from './low-balance';
import { failAbandoned } from './outbox';
import { reportRoutes } from './reports';
import { messagingRoutes } from './routes';
import { ABANDONED_AFTER_MS, startSender } from './sender';

const UPKEEP_MS = 1000;

export const sms: Subject = {
  routes(api, context) {
    messagingRoutes(api, context);
    reportRoutes(api, context);
  },
  workers(context) {
    const { db, log, settings } = context;
    const gateway = settings.SMS_GATEWAY_URL ? kannel(settings.SMS_GATEWAY_URL) : null;
    return [
      startSender(context, 'sms', textCourier(context, gateway)),
      repeat('SMS upkeep', UPKEEP_MS, log, async () => {
        await failAbandoned(db, ABANDONED_AFTER_MS);
        await noticeLowBalances(db);
      }),
    ];
  },
  commands: codeCommands,
  audit: auditSmsBalances,
};
