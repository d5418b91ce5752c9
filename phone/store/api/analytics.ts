import * as routes from '@carwash/core/api/analytics';
import { api, read, write } from '@/store/api';

export const {
  useIncomeAnalyticsQuery,
  useCustomerAnalyticsQuery,
  useCardAnalyticsQuery,
  useStaffAnalyticsQuery,
  useDailyReportQuery,
  useEditDailyReportMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    incomeAnalytics: read(build, routes.getIncomeAnalytics, ['Analytics']),
    customerAnalytics: read(build, routes.getCustomerAnalytics, ['Analytics']),
    cardAnalytics: read(build, routes.getCardAnalytics, ['Analytics']),
    staffAnalytics: read(build, routes.getStaffAnalytics, ['Analytics']),
    dailyReport: read(build, routes.getDailyReport, ['Me']),
    editDailyReport: write(build, routes.editDailyReport, ['Me']),
  }),
});
