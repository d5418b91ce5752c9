import {
  getCardAnalytics,
  getCustomerAnalytics,
  getIncomeAnalytics,
  getStaffAnalytics,
} from '@carwash/core/api/analytics';
import type { Subject } from '../subject';
import { repeat } from '../worker';
import { sendDailyReports } from './daily-report';
import { reportSettingsRoutes } from './report-settings';
import { cardsTab, customersTab, incomeTab, staffTab } from './tabs';

const REPORT_CHECK_MS = 15_000;

export const analytics: Subject = {
  routes(api, { db }) {
    api.on(getCustomerAnalytics, ({ caller, query }) => customersTab(db, caller.shop.id, query));
    api.on(getCardAnalytics, ({ caller, query }) => cardsTab(db, caller.shop.id, query));
    api.on(getIncomeAnalytics, ({ caller, query }) => incomeTab(db, caller.shop.id, query));
    api.on(getStaffAnalytics, ({ caller, query }) => staffTab(db, caller.shop.id, query));
    reportSettingsRoutes(api, db);
  },
  workers: ({ db, log }) => [
    repeat('daily report', REPORT_CHECK_MS, log, (stopping) => sendDailyReports(db, stopping)),
  ],
};
