import type { Settlement } from '@carwash/core/api/ledger';
import type { Ability } from '@carwash/core/permissions';
import { router } from 'expo-router';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AmountBar } from '@/components/AmountBar';
import { Column } from '@/components/Layout';
import { Loaded, type QueryState } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import type { MoneyCall } from '@/hooks/useMoneyCall';
import { useOnline } from '@/hooks/useOnline';
import { colors, space } from '@/theme';
import { MoneyStatus } from './MoneyStatus';
import { MethodChoice, ReferenceBox, type Payment } from './PaymentChoice';

export interface Heading {
  title: string;
  needs: Ability;
}

interface LoaderProps<Data> extends Heading {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Stands in for a `Step` until the data that it needs has come. */
export function StepLoader<Data>({ query, children, ...heading }: LoaderProps<Data>) {
  const { t } = useTranslation();
  const online = useOnline();
  // An emptied cache must not unmount the step, which holds the key of a charge in flight.
  const [kept, keep] = useState(query.currentData);
  const data = query.currentData ?? kept;
  if (data !== kept) keep(data);
  if (data !== undefined) return children(data);
  return (
    <Screen {...heading}>
      {online ? (
        <Loaded query={query} skeleton={[80, 64, 64, 64]}>
          {() => null}
        </Loaded>
      ) : (
        <Notice
          tone="danger"
          icon="cloud-offline"
          title={t('errors.cannotCharge')}
          detail={t('counter.opensOnline')}
          action={{ label: t('common.retry'), onPress: query.refetch }}
        />
      )}
    </Screen>
  );
}

interface StepProps extends Heading {
  call: Omit<MoneyCall, 'run'>;
  bar?: Omit<ComponentProps<typeof AmountBar>, 'busy'>;
  /** Stays in view above the bar: what pressing it will leave, or why it cannot be pressed. */
  outlook?: ReactNode;
  /** Its method stays in view too: left unseen, it would record a QR payment as cash. */
  payment?: Payment;
  dirty?: boolean;
  children: ReactNode;
}

/** The confirm step of a money call. */
export function Step({ call, bar, outlook, payment, children, ...screen }: StepProps) {
  const lock = { pointerEvents: call.locked ? 'none' : 'auto' } as const;
  // A refusal disables the bar once fresh data shows its cause, and the outlook then explains it.
  const footer = bar && (
    <Column gap="sm" style={styles.footer}>
      {outlook}
      {payment && (
        <Column style={lock}>
          <MethodChoice payment={payment} />
        </Column>
      )}
      {!(bar.disabled && call.failure) && <MoneyStatus call={call} />}
      <AmountBar {...bar} busy={call.busy} disabled={bar.disabled || call.phase === 'unknown'} />
    </Column>
  );
  return (
    <Screen {...screen} footer={footer} unsettled={call.unsettled}>
      <Column gap="lg" style={lock}>
        {children}
        {payment && <ReferenceBox payment={payment} />}
      </Column>
    </Screen>
  );
}

export const showDone = ({ transaction }: Settlement, vehicleId?: string) =>
  router.replace({
    pathname: '/done',
    params: { id: transaction.id, ...(vehicleId && { vehicleId }) },
  });

const styles = StyleSheet.create({
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    paddingTop: space.sm,
  },
});
