import { getDaySummary, listTransactions } from '@carwash/core/api/ledger';
import { api, read, readPages } from '@/store/api';

export const { useStatementInfiniteQuery, useDaySummaryQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    statement: readPages(build, listTransactions, ['Transaction']),
    daySummary: read(build, getDaySummary, ['Transaction']),
  }),
});
