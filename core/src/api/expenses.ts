import { z } from 'zod';
import { byId, day, fen, name, orNull, out, pageOf, pageQuery, paragraph } from './fields';
import { route } from './route';

export const expenseSchema = z.object({
  id: out.id,
  shopId: out.id,
  category: z.string(),
  amountFen: z.int(),
  date: out.day,
  note: z.string().nullable(),
});
export type Expense = z.output<typeof expenseSchema>;

const expenseFields = z.object({
  category: name,
  amountFen: fen.min(1, { error: 'amount_zero' }),
  date: day,
  note: orNull(paragraph(200)),
});

export const listExpenses = route({
  method: 'GET',
  path: '/expenses',
  summary: 'Expenses, last entered first. `from` and `to` are both included',
  access: 'analytics',
  query: pageQuery.extend({ from: day.optional(), to: day.optional() }),
  answer: pageOf(expenseSchema),
});

export const addExpense = route({
  method: 'POST',
  path: '/expenses',
  summary: 'Add an expense',
  access: 'analytics',
  body: expenseFields.extend({ note: expenseFields.shape.note.default(null) }),
  answer: expenseSchema,
});

export const editExpense = route({
  method: 'PATCH',
  path: '/expenses/:id',
  summary: 'Edit an expense',
  access: 'analytics',
  params: byId,
  body: expenseFields.partial(),
  answer: expenseSchema,
});

export const removeExpense = route({
  method: 'DELETE',
  path: '/expenses/:id',
  summary: 'Remove an expense',
  access: 'analytics',
  params: byId,
});
