import { reverseTransaction, type Transaction } from '@carwash/core/api/ledger';
import { formatYuan } from '@carwash/core/money';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Button } from '@/components/Button';
import { MoneyStatus } from '@/components/counter/MoneyStatus';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { useApiForm } from '@/hooks/useApiForm';
import { useMoneyCall } from '@/hooks/useMoneyCall';
import { useReverseTransactionMutation } from '@/store/api/ledger';
import { entryAmount, entryTitle } from './words';

export function ReverseSheet({ entry, onClose }: { entry: Transaction; onClose: () => void }) {
  const { t } = useTranslation();
  const [reverse] = useReverseTransactionMutation();
  const call = useMoneyCall(() => {
    onClose();
    toast.success(t('members.statement.reversalDone'));
  });
  const form = useApiForm({
    schema: reverseTransaction.body,
    defaults: { note: '' },
    send: (body) =>
      call.run((options) => reverse({ ...options, params: { id: entry.id }, body }).unwrap()),
  });
  const footer = (
    <>
      <MoneyStatus call={call} />
      <Button
        label={t('members.statement.confirmReverse')}
        busy={call.busy}
        disabled={call.phase === 'unknown'}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Sheet
      title={t('members.statement.reverse')}
      dirty={form.dirty}
      unsettled={call.unsettled}
      footer={footer}
      onClose={onClose}
    >
      <ValueRow label={entryTitle(t, entry)} value={entryAmount(t, entry)} />
      <Text tone="muted">
        {entry.payment
          ? t('members.statement.payBack', {
              amount: formatYuan(entry.amountFen),
              method: t(`members.methods.${entry.payment.method}`),
            })
          : t('members.statement.backOnCard')}
      </Text>
      <Field
        form={form}
        name="note"
        label={t('members.statement.note')}
        hint={t('members.statement.noteHint')}
        editable={!call.locked}
      />
    </Sheet>
  );
}
