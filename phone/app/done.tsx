import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Receipt } from '@/components/counter/Receipt';
import { TextOutcome } from '@/components/counter/TextOutcome';
import { Icon } from '@/components/Icon';
import { Column, Inline } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { isWash, SalePrinting } from '@/components/printing/SalePrinting';
import { WashSwitch } from '@/components/printing/WashSwitch';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useMay } from '@/hooks/useMay';
import { goBack, goHome } from '@/services/navigation';
import { useTransactionQuery } from '@/store/api/ledger';
import { useAppSelector } from '@/store/hooks';
import { colors, space } from '@/theme';

const TEXT_POLL_MS = 1500;

export default function Done() {
  const { t } = useTranslation();
  const may = useMay();
  const { id, vehicleId } = useLocalSearchParams<{ id: string; vehicleId?: string }>();
  const query = useTransactionQuery({ params: { id } });
  const { currentData, refetch } = query;
  const answered = useAppSelector(({ lastSettled: last }) => (last?.id === id ? last : undefined));
  const transaction = currentData ?? answered;
  const text = currentData?.text;

  const textPending = text?.status === 'queued';
  useEffect(() => {
    if (!textPending) return;
    const timer = setInterval(() => void refetch(), TEXT_POLL_MS);
    return () => clearInterval(timer);
  }, [textPending, refetch]);

  const customerId = transaction?.customerId;
  const next =
    vehicleId && may('redeem')
      ? {
          label: t('counter.washNow'),
          onPress: () => router.replace({ pathname: '/wash', params: { customerId, vehicleId } }),
        }
      : { label: t('counter.viewMember'), onPress: () => goBack(`/customers/${customerId}`) };
  const footer = (
    <Inline gap="sm">
      {transaction && <Button variant="outline" style={styles.way} {...next} />}
      <Button variant="black" style={styles.way} label={t('common.goHome')} onPress={goHome} />
    </Inline>
  );

  // The money has moved even if the receipt cannot be loaded, so the tick does not wait for it.
  const reversed = transaction?.reversesId ?? transaction?.reversedById;
  const kind = reversed ? 'reversal' : transaction?.kind;
  return (
    <Screen footer={footer}>
      {query.error?.code !== 'not_found' && (
        <Column style={styles.head}>
          <View style={styles.disc}>
            <Icon name={reversed ? 'arrow-undo' : 'checkmark'} size={40} />
          </View>
          <Text role="heading" variant="total" center>
            {kind ? t(`counter.done.${kind}`) : t('common.done')}
          </Text>
        </Column>
      )}
      <Loaded
        query={answered ? { ...query, currentData: transaction, error: undefined } : query}
        skeleton={[240]}
      >
        {(loaded) => (
          <>
            {text && <TextOutcome {...text} />}
            <SalePrinting key={loaded.id} transaction={loaded} />
            <Receipt transaction={loaded} />
            {isWash(loaded) && <WashSwitch />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', paddingTop: space.xl },
  way: { flex: 1, paddingHorizontal: space.sm },
  disc: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.success,
  },
});
