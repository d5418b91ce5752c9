import { getDaySummary } from '@carwash/core/api/ledger';
import { today } from '../clock';
import type { Subject } from '../subject';
import { auditCards, auditDayTotals } from './audit';
import { moneyRoutes } from './money-routes';
import { statementRoutes } from './statements';
import { owedToMembers, sumTakings, takingsByStaff } from './takings';

export const ledger: Subject = {
  routes(api, context) {
    const { db } = context;
    moneyRoutes(api, context);
    statementRoutes(api, db);
    api.on(getDaySummary, async ({ caller: { shop }, query: { date = today() } }) => {
      const byStaff = await takingsByStaff(db, shop.id, date);
      return { date, ...sumTakings(byStaff), ...(await owedToMembers(db, shop.id)), byStaff };
    });
  },
  audit: async (db) => [...(await auditCards(db)), ...(await auditDayTotals(db))],
};
