import { addExpense, type Expense } from '@carwash/core/api/expenses';
import { formatYuan } from '@carwash/core/money';
import { shopDay } from '@carwash/core/shop-time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { DateField, Field } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { MoneyField } from '@/components/NumberField';
import { useApiForm } from '@/hooks/useApiForm';
import {
  useAddExpenseMutation,
  useEditExpenseMutation,
  useRemoveExpenseMutation,
} from '@/store/api/expenses';

interface Props {
  expense?: Expense;
  onSaved: (expense: Expense) => void;
  onClose: () => void;
}

export function ExpenseSheet({ expense, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const [add] = useAddExpenseMutation();
  const [edit] = useEditExpenseMutation();
  const [remove] = useRemoveExpenseMutation();
  const [confirming, setConfirming] = useState(false);
  const form = useApiForm({
    schema: addExpense.body,
    defaults: {
      category: expense?.category ?? '',
      amountFen: expense?.amountFen ?? null,
      date: expense?.date ?? shopDay(new Date()),
      note: expense?.note ?? '',
    },
    send: (body) => (expense ? edit({ params: { id: expense.id }, body }) : add({ body })).unwrap(),
    onSaved(saved) {
      onSaved(saved);
      onClose();
    },
  });
  return (
    <FormSheet
      title={t(`analytics.expenses.${expense ? 'edit' : 'add'}`)}
      form={form}
      onClose={onClose}
    >
      <Field
        form={form}
        name="category"
        label={t('analytics.expenses.category')}
        placeholder={t('analytics.expenses.example')}
      />
      <MoneyField form={form} name="amountFen" label={t('analytics.expenses.amount')} />
      <DateField form={form} name="date" label={t('analytics.expenses.date')} />
      <Field form={form} name="note" label={t('analytics.expenses.note')} optional />
      {expense && (
        <Button
          variant="outline"
          size="small"
          icon="trash-outline"
          label={t('analytics.expenses.remove')}
          onPress={() => setConfirming(true)}
        />
      )}
      {expense && confirming && (
        <ConfirmSheet
          danger
          title={t('analytics.expenses.removeTitle')}
          message={t('analytics.expenses.removeDetail', {
            category: expense.category,
            amount: formatYuan(expense.amountFen),
          })}
          confirmLabel={t('common.delete')}
          onConfirm={() =>
            remove({ params: { id: expense.id } })
              .unwrap()
              .then(onClose)
          }
          onClose={() => setConfirming(false)}
        />
      )}
    </FormSheet>
  );
}
