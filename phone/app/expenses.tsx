import { dayRange, type DayRange } from '@carwash/core/api/analytics';
import type { Expense } from '@carwash/core/api/expenses';
import { formatYuan } from '@carwash/core/money';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpenseSheet } from '@/components/analytics/ExpenseSheet';
import { Empty } from '@/components/Empty';
import { AddButton } from '@/components/IconButton';
import { PagedList } from '@/components/List';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useShopTime } from '@/hooks/useShopTime';
import { useExpensesInfiniteQuery } from '@/store/api/expenses';

const showAll = () => router.setParams({ from: undefined, to: undefined });

function ExpenseList({ range, onOpen }: { range?: DayRange; onOpen: (expense: Expense) => void }) {
  const { t } = useTranslation();
  const { day } = useShopTime();
  const query = useExpensesInfiniteQuery({ query: range ?? {} });
  return (
    <PagedList
      query={query}
      header={
        range && (
          <Notice
            tone="neutral"
            icon="calendar-outline"
            title={`${day(range.from)} –\n${day(range.to)}`}
            action={{ label: t('analytics.expenses.all'), onPress: showAll }}
          />
        )
      }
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
          title={t(range ? 'analytics.empty' : 'analytics.expenses.none')}
          detail={t('analytics.expenses.noneDetail')}
        />
      }
    />
  );
}

export default function Expenses() {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ expense?: Expense } | null>(null);
  const range = dayRange.safeParse(useLocalSearchParams()).data;

  function keepInView({ date }: Expense) {
    if (range && (date < range.from || date > range.to)) showAll();
  }

  return (
    <Screen
      title={t('analytics.expenses.title')}
      needs="analytics"
      backTo="/analytics"
      scroll={false}
      floating={<AddButton label={t('analytics.expenses.add')} onPress={() => setSheet({})} />}
    >
      <ExpenseList range={range} onOpen={(expense) => setSheet({ expense })} />
      {sheet && (
        <ExpenseSheet expense={sheet.expense} onSaved={keepInView} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
}
