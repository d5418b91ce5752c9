import type { Transaction } from '@carwash/core/api/ledger';
import { shopDay } from '@carwash/core/shop-time';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/Empty';
import { PagedList } from '@/components/List';
import { memberLink } from '@/components/members/links';
import { Screen } from '@/components/Screen';
import { DayChoice } from '@/components/statement/DayChoice';
import { EntryLine } from '@/components/statement/EntryLine';
import { EntrySheet } from '@/components/statement/EntrySheet';
import { Text } from '@/components/Text';
import { useMay } from '@/hooks/useMay';
import { useStatementInfiniteQuery } from '@/store/api/statements';

export default function Statement() {
  const { t } = useTranslation();
  const may = useMay();
  const params = useLocalSearchParams<{ cardId?: string; customerId?: string; date?: string }>();
  const { cardId, customerId, date = shopDay(new Date()) } = params;
  const scope = cardId ? 'ofCard' : customerId ? 'ofCustomer' : 'ofDay';
  const filter = { ofCard: { cardId }, ofCustomer: { customerId }, ofDay: { date } }[scope];
  const query = useStatementInfiniteQuery({ query: filter });
  const [openId, setOpenId] = useState<string | null>(null);

  function viewMember(entry: Transaction) {
    setOpenId(null);
    router.push(memberLink(entry.customerId, entry.vehicleId ?? undefined));
  }

  const dayHeader = may('analytics') ? (
    <DayChoice date={date} />
  ) : (
    <Text tone="muted">{t('members.statement.ownOnly')}</Text>
  );
  return (
    <Screen title={t(`members.statement.${scope}`)} scroll={false}>
      <PagedList
        query={query}
        header={scope === 'ofDay' && dayHeader}
        renderItem={(entry) => <EntryLine entry={entry} onPress={() => setOpenId(entry.id)} />}
        empty={
          <Empty
            icon="receipt-outline"
            title={t('members.statement.none')}
            detail={t('members.statement.noneWhy')}
          />
        }
      />
      {!!openId && (
        <EntrySheet
          id={openId}
          onOpen={setOpenId}
          onClose={() => setOpenId(null)}
          onViewMember={scope === 'ofDay' ? viewMember : undefined}
        />
      )}
    </Screen>
  );
}
