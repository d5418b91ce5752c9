import type { MessageStatus } from '@carwash/core/api/messages';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty } from '@/components/Empty';
import { PagedList } from '@/components/List';
import { Loaded } from '@/components/Loaded';
import { Section } from '@/components/Section';
import { Segments } from '@/components/Segments';
import { api } from '@/store/api';
import { useMessageLogInfiniteQuery, useMessagingQuery } from '@/store/api/messaging';
import { useAppDispatch } from '@/store/hooks';
import { BalanceCard } from './BalanceCard';
import { LoggedText } from './LoggedText';
import { TextSettings } from './TextSettings';

const RECHECK_MS = 1500;
const filters = ['sent', 'failed', 'skipped'] as const;

export function MessagingView() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<MessageStatus>();
  const account = useMessagingQuery();
  const log = useMessageLogInfiniteQuery({ query: { status } });

  // A text that fails returns its fee, so the balance is read again along with the log.
  const sending = log.currentData?.pages[0]?.items.some((text) => text.status === 'queued');
  const awaitingOutcome = sending && !log.isFetching;
  useEffect(() => {
    if (!awaitingOutcome) return;
    const timer = setTimeout(() => dispatch(api.util.invalidateTags(['Messaging'])), RECHECK_MS);
    return () => clearTimeout(timer);
  }, [awaitingOutcome, dispatch]);

  const header = (
    <>
      <Loaded query={account} skeleton={[200, 200]}>
        {(messaging) => (
          <>
            <BalanceCard messaging={messaging} />
            <TextSettings messaging={messaging} />
          </>
        )}
      </Loaded>
      <Section title={t('texts.log.title')}>
        <Segments
          label={t('texts.log.filter')}
          options={[
            { value: undefined, label: t('texts.log.all') },
            ...filters.map((value) => ({ value, label: t(`texts.statuses.${value}`) })),
          ]}
          value={status}
          onChange={setStatus}
        />
      </Section>
    </>
  );
  return (
    <PagedList
      query={{ ...log, refetch: () => Promise.all([account.refetch(), log.refetch()]) }}
      header={header}
      renderItem={(text) => <LoggedText key={text.id} text={text} />}
      empty={
        <Empty
          icon="chatbubble-outline"
          title={t(status ? 'texts.log.noneLikeThat' : 'texts.log.none')}
          detail={status ? undefined : t('texts.log.noneDetail')}
        />
      }
    />
  );
}
