import type { Expense } from '@carwash/core/api/expenses';
import { formatYuan } from '@carwash/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpenseSheet } from '@/components/analytics/ExpenseSheet';
import { Empty } from '@/components/Empty';
import { AddButton } from '@/components/IconButton';
import { PagedList } from '@/components/List';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useShopTime } from '@/hooks/useShopTime';
import { useExpensesInfiniteQuery } from '@/store/api/expenses';

function ExpenseList({ onOpen }: { onOpen: (expense: Expense) => void }) {
  const { t } = useTranslation();
  const { day } = useShopTime();
  const query = useExpensesInfiniteQuery({ query: {} });
  return (
    <PagedList
      query={query}
      renderItem={(expense) => (
        <Row
          card
          title={expense.category}
          subtitle={[day(expense.date), expense.note].filter(Boolean).join(' · ')}
          value={formatYuan(expense.amountFen)}
          onPress={() => onOpen(expense)}
        />
      )}
      empty={
        <Empty
          icon="wallet-outline"
          title={t('analytics.expenses.none')}
          detail={t('analytics.expenses.noneDetail')}
        />
      }
    />
  );
}

export default function Expenses() {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ expense?: Expense } | null>(null);
  return (
    <Screen
      title={t('analytics.expenses.title')}
      needs="analytics"
      backTo="/analytics"
      scroll={false}
      floating={<AddButton label={t('analytics.expenses.add')} onPress={() => setSheet({})} />}
    >
      <ExpenseList onOpen={(expense) => setSheet({ expense })} />
      {sheet && <ExpenseSheet expense={sheet.expense} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
