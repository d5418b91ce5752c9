import { formatYuan } from '@carwash/core/money';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import type { MoneyCall } from '@/hooks/useMoneyCall';
import { useOnline } from '@/hooks/useOnline';
import { useShopTime } from '@/hooks/useShopTime';
import { failureText } from '@/services/failures';

/** What became of a money call. It belongs just above the confirm button. */
export function MoneyStatus({ call }: { call: Omit<MoneyCall, 'run'> }) {
  const { t } = useTranslation();
  const { moment } = useShopTime();
  const online = useOnline();
  const { phase, failure } = call;

  if (phase === 'checking') {
    return <Notice tone="info" title={t('counter.checking')} detail={t('counter.checkingWhy')} />;
  }
  if (phase === 'unknown') {
    return (
      <Notice
        title={t('counter.unknown')}
        detail={t('counter.unknownWhy')}
        action={{ label: t('counter.checkAgain'), onPress: call.checkAgain }}
      />
    );
  }
  if (failure?.code === 'offline' || (!online && !call.locked)) {
    return <Notice tone="danger" icon="cloud-offline" title={t('errors.cannotCharge')} />;
  }
  if (!failure) return null;

  if (failure.previous) {
    const { staffName, createdAt } = failure.previous;
    return (
      <ConfirmSheet
        title={t('counter.repeatTitle')}
        message={t('counter.repeatWhy', { name: staffName, when: moment(createdAt) })}
        confirmLabel={t('counter.chargeAgain')}
        onConfirm={() => void call.chargeAgain()}
        onClose={call.dismiss}
      />
    );
  }
  const detail =
    failure.amountFen === undefined
      ? t('counter.nothingWritten')
      : t('counter.newAmount', { amount: formatYuan(failure.amountFen) });
  return <Notice tone="danger" title={failureText(failure)} detail={detail} />;
}
