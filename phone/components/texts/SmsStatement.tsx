import type { StatementDay } from '@carwash/core/api/messages';
import { formatYuan } from '@carwash/core/money';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { PagedList } from '@/components/List';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { useShopTime } from '@/hooks/useShopTime';
import { useSmsStatementInfiniteQuery } from '@/store/api/messaging';

const signed = (fen: number) => `${fen > 0 ? '+' : ''}${formatYuan(fen)}`;

function DayCard({ date, topUpFen, spentFen, balanceAfterFen }: StatementDay) {
  const { t } = useTranslation();
  const { day } = useShopTime();
  return (
    <Card>
      <Text variant="strong">{day(date)}</Text>
      {topUpFen !== 0 && (
        <ValueRow label={t('texts.statement.toppedUp')} value={signed(topUpFen)} tone="positive" />
      )}
      <ValueRow
        label={t(spentFen < 0 ? 'texts.statement.returned' : 'texts.statement.spent')}
        value={signed(-spentFen)}
      />
      <ValueRow total label={t('texts.statement.closing')} value={formatYuan(balanceAfterFen)} />
    </Card>
  );
}

export function SmsStatement() {
  const { t } = useTranslation();
  const statement = useSmsStatementInfiniteQuery({ query: {} });
  const pages = statement.currentData?.pages.map((page) => ({
    ...page,
    items: page.items.map((day) => ({ ...day, id: day.date })),
  }));
  return (
    <PagedList
      query={{ ...statement, currentData: pages && { pages } }}
      renderItem={(day) => <DayCard {...day} />}
      empty={
        <Empty
          icon="receipt-outline"
          title={t('texts.statement.none')}
          detail={t('texts.statement.noneDetail')}
        />
      }
    />
  );
}
