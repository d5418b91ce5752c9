import { z } from 'zod';
import { problem } from '../problems';
import type { Day } from '../shop-time';
import { clockTime, day, out } from './fields';
import { route } from './route';

const MAX_RANGE_YEARS = 5;

const yearsLater = (date: Day, years: number) =>
  `${Number(date.slice(0, 4)) + years}${date.slice(4)}`;

/** Shop days, both included. */
export const dayRange = z
  .object({ from: day, to: day })
  .refine(({ from, to }) => from <= to, { path: ['to'], ...problem('range_reversed') })
  .refine(({ from, to }) => to <= yearsLater(from, MAX_RANGE_YEARS), {
    path: ['to'],
    ...problem('range_too_long', MAX_RANGE_YEARS),
  });
export type DayRange = z.output<typeof dayRange>;

/** The range's figures, and the same for each of its days, oldest first. */
const withDays = <S extends z.ZodRawShape>(figures: S) =>
  z.object({ ...figures, days: z.array(z.object({ date: out.day, ...figures })) });

export const getCustomerAnalytics = route({
  method: 'GET',
  path: '/analytics/customers',
  summary: 'Customer growth. `totalMembers` is as of the end of the day or range',
  access: 'analytics',
  query: dayRange,
  answer: withDays({ newMembers: z.int(), totalMembers: z.int() }),
});

export const getCardAnalytics = route({
  method: 'GET',
  path: '/analytics/cards',
  summary: 'Cards issued, and `used`: washes paid by card. `active` is as of now',
  access: 'analytics',
  query: dayRange,
  answer: withDays({ issued: z.int(), used: z.int() }).extend({ active: z.int() }),
});

export const getIncomeAnalytics = route({
  method: 'GET',
  path: '/analytics/income',
  summary: 'Income (issues + top-ups + cash washes − refunds) and expenses',
  access: 'analytics',
  query: dayRange,
  answer: withDays({ incomeFen: z.int(), expenseFen: z.int() }).extend({
    issueFen: z.int(),
    topupFen: z.int(),
    cashWashFen: z.int(),
    refundFen: z.int(),
  }),
});

export const getStaffAnalytics = route({
  method: 'GET',
  path: '/analytics/staff',
  summary: 'Each active staff member, and any other with transactions, highest revenue first',
  access: 'analytics',
  query: dayRange,
  answer: z.object({
    staff: z.array(
      z.object({
        staffId: out.id,
        name: z.string(),
        redemptions: z.int(),
        issues: z.int(),
        revenueFen: z.int(),
      }),
    ),
  }),
});

const dailyReportSchema = z.object({ enabled: z.boolean(), time: clockTime });
export type DailyReportSettings = z.output<typeof dailyReportSchema>;

export const getDailyReport = route({
  method: 'GET',
  path: '/daily-report',
  summary: "Whether, and at what shop time, yesterday's figures go to the owner's inbox",
  access: 'settings',
  answer: dailyReportSchema,
});

export const editDailyReport = route({
  method: 'PATCH',
  path: '/daily-report',
  summary: 'Set the time of the daily report, or turn it on or off',
  access: 'settings',
  body: dailyReportSchema.partial(),
  answer: dailyReportSchema,
});
