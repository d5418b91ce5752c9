import type { Expense } from '@carwash/core/api/expenses';
import type { Generated } from 'kysely';

export interface ExpenseTables {
  expenses: Expense & { seq: Generated<number> };
}
