import { editDailyReport, getDailyReport } from '@carwash/core/api/analytics';
import { recordEdit } from '../activity/record';
import type { Db } from '../database/db';
import type { Api } from '../http/api';

const settingsOf = (db: Db, shopId: string) =>
  db
    .selectFrom('shops')
    .select(['dailyReportEnabled as enabled', 'dailyReportTime as time'])
    .where('id', '=', shopId);

export function reportSettingsRoutes(api: Api, db: Db): void {
  api.on(getDailyReport, ({ caller }) => settingsOf(db, caller.shop.id).executeTakeFirstOrThrow());

  api.on(editDailyReport, ({ caller: { staff, shop }, body }) =>
    db.transaction().execute(async (trx) => {
      const was = await settingsOf(trx, shop.id).forNoKeyUpdate().executeTakeFirstOrThrow();
      const { enabled = was.enabled, time = was.time } = body;
      await recordEdit(trx, staff, { action: 'daily_report_edited' }, was, body);
      await trx
        .updateTable('shops')
        .set({ dailyReportEnabled: enabled, dailyReportTime: time })
        .where('id', '=', shop.id)
        .execute();
      return { enabled, time };
    }),
  );
}
