import type { Transaction } from '@carwash/core/api/ledger';
import { isReversibleKind } from '@carwash/core/charging';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Reprint } from '@/components/printing/Reprint';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { useMay } from '@/hooks/useMay';
import { useShopTime } from '@/hooks/useShopTime';
import { useTransactionQuery } from '@/store/api/ledger';
import { ReverseOffer } from './ReverseOffer';
import { ReverseSheet } from './ReverseSheet';
import { entryAmount, entryTitle, leftAfter } from './words';

function Facts({ entry }: { entry: Transaction }) {
  const { t } = useTranslation();
  const { moment } = useShopTime();
  const { payment } = entry;
  const facts = [
    ['time', moment(entry.createdAt)],
    ['staff', entry.staffName],
    ['plate', entry.plate],
    ['card', entry.cardName],
    ['payment', payment && t(`members.methods.${payment.method}`)],
    ['reference', payment?.reference],
    ['after', leftAfter(t, entry)],
    ['note', entry.note],
  ] as const;
  return (
    <Column>
      <Text variant="header">{entryTitle(t, entry)}</Text>
      {facts.map(
        ([name, value]) =>
          !!value && <ValueRow key={name} label={t(`members.statement.${name}`)} value={value} />,
      )}
      <ValueRow total label={t('members.statement.amount')} value={entryAmount(t, entry)} />
    </Column>
  );
}

interface Props {
  id: string;
  /** Shows a linked transaction in its place. */
  onOpen: (id: string) => void;
  onClose: () => void;
  /** Given where the list mixes several members' entries. */
  onViewMember?: (entry: Transaction) => void;
}

export function EntrySheet({ id, onOpen, onClose, onViewMember }: Props) {
  const { t } = useTranslation();
  const may = useMay();
  const query = useTransactionQuery({ params: { id } });
  const [reversing, setReversing] = useState<Transaction | null>(null);
  if (reversing) return <ReverseSheet entry={reversing} onClose={onClose} />;

  const entry = query.currentData;
  const linkedId = entry?.reversesId ?? entry?.reversedById;
  const footer = entry && (
    <>
      <Reprint key={entry.id} transaction={entry} />
      {may('refund') && !linkedId && isReversibleKind(entry.kind) && (
        <ReverseOffer entry={entry} onPress={() => setReversing(entry)} />
      )}
    </>
  );
  return (
    <Sheet title={t('members.statement.entry')} onClose={onClose} footer={footer}>
      <Loaded query={query} skeleton={[200]}>
        {(loaded) => <Facts entry={loaded} />}
      </Loaded>
      {entry && onViewMember && may('lookUp') && (
        <Row
          card
          icon="person-outline"
          title={t('counter.viewMember')}
          onPress={() => onViewMember(entry)}
        />
      )}
      {!!linkedId && (
        <Row
          card
          icon="link"
          title={t(`members.statement.${entry?.reversesId ? 'seeOriginal' : 'seeReversal'}`)}
          onPress={() => onOpen(linkedId)}
        />
      )}
    </Sheet>
  );
}
