import { refundCard, type Card as MemberCard, type Settlement } from '@carwash/core/api/ledger';
import { formatYuan } from '@carwash/core/money';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Empty } from '@/components/Empty';
import { Field } from '@/components/Field';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { useApiForm } from '@/hooks/useApiForm';
import { useHeld } from '@/hooks/useHeld';
import { useMoneyCall } from '@/hooks/useMoneyCall';
import { useRefundCardMutation } from '@/store/api/ledger';
import { usePayment } from './PaymentChoice';
import { showDone, Step, type Heading } from './Step';

function Workings({ card }: { card: MemberCard }) {
  const { t } = useTranslation();
  const { uses, usesLeft: left, bonusBalanceFen } = card;
  return (
    <Card tint="membership">
      <Column>
        <Text variant="header">{card.name}</Text>
        <ValueRow label={t('counter.paid')} value={formatYuan(card.paidFen)} />
        {uses === null ? (
          <ValueRow label={t('counter.balance')} value={formatYuan(card.balanceFen)} />
        ) : (
          <ValueRow label={t('counter.usesLeft')} value={t('counter.usesOf', { left, uses })} />
        )}
        {bonusBalanceFen > 0 && (
          <ValueRow
            tone="danger"
            label={t('counter.forfeited')}
            value={formatYuan(bonusBalanceFen)}
          />
        )}
        <ValueRow total label={t('counter.refundable')} value={formatYuan(card.refundableFen)} />
      </Column>
    </Card>
  );
}

export function RefundStep({ data, ...heading }: Heading & { data: MemberCard }) {
  const { t } = useTranslation();
  const [refund] = useRefundCardMutation();
  const call = useMoneyCall<Settlement>(showDone);
  const payment = usePayment();
  const card = useHeld(data, call.locked);
  const form = useApiForm({
    schema: refundCard.body,
    defaults: { reason: '' },
    toBody: ({ reason }) => ({
      reason,
      payment: payment.value,
      expectedAmountFen: card.refundableFen,
    }),
    send: (body) =>
      call.run((options) => refund({ ...options, params: { id: card.id }, body }).unwrap()),
  });

  if (card.status === 'refunded') {
    return (
      <Step {...heading} call={call}>
        <Empty icon="card-outline" title={t('errors.failures.card_refunded')} />
      </Step>
    );
  }
  const bar = {
    amount: formatYuan(card.refundableFen),
    caption: t(`counter.${payment.value.method}`),
    label: t('counter.refund'),
    disabled: !!payment.problem,
    onPress: form.submit,
  };
  const outlook = <Text tone="muted">{t('counter.refundIsFinal')}</Text>;
  return (
    <Step {...heading} call={call} bar={bar} outlook={outlook} payment={payment} dirty={form.dirty}>
      <Workings card={card} />
      <Field form={form} name="reason" label={t('counter.reason')} readOnly={call.locked} />
    </Step>
  );
}
