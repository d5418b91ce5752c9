import * as routes from '@carwash/core/api/expenses';
import { api, readPages, write } from '@/store/api';

export const {
  useExpensesInfiniteQuery,
  useAddExpenseMutation,
  useEditExpenseMutation,
  useRemoveExpenseMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    expenses: readPages(build, routes.listExpenses, ['Expense']),
    addExpense: write(build, routes.addExpense, ['Expense', 'Analytics']),
    editExpense: write(build, routes.editExpense, ['Expense', 'Analytics']),
    removeExpense: write(build, routes.removeExpense, ['Expense', 'Analytics']),
  }),
});
