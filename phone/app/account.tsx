import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordSheet } from '@/components/account/PasswordSheet';
import { Avatar } from '@/components/Avatar';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { PermissionChips } from '@/components/staff/Permissions';
import { useMay } from '@/hooks/useMay';
import { useMe } from '@/hooks/useMe';
import { goHome } from '@/services/navigation';
import { useAbandonShopMutation, useLeaveShopMutation } from '@/store/api/accounts';
import { useEndSessionMutation } from '@/store/api/me';
import { useAppDispatch } from '@/store/hooks';
import { signedOut } from '@/store/slices/session';

export default function Account() {
  const { t } = useTranslation();
  const { user, staff } = useMe();
  const may = useMay();
  const dispatch = useAppDispatch();
  const [endSession] = useEndSessionMutation();
  const [leave] = useLeaveShopMutation();
  const [abandon] = useAbandonShopMutation();

  const exits = {
    everywhere: () =>
      endSession({ body: { everywhere: true } })
        .unwrap()
        .then(() => dispatch(signedOut())),
    leave: () => leave().unwrap().then(goHome),
    abandon: () => abandon().unwrap().then(goHome),
  };
  const [sheet, setSheet] = useState<keyof typeof exits | 'password'>();
  const close = () => setSheet(undefined);
  const wayOut = may('owner') ? 'abandon' : 'leave';

  return (
    <Screen title={t('home.menu.account')} backTo="/shop">
      <Row card left={<Avatar name={user?.name} />} title={user?.name ?? ''} subtitle={user?.email}>
        {staff?.active && <PermissionChips {...staff} />}
      </Row>
      <RowGroup>
        <Row
          icon="key-outline"
          title={t('accounts.changePassword')}
          subtitle={t('accounts.changePasswordDetail')}
          onPress={() => setSheet('password')}
        />
        <Row
          danger
          icon="log-out-outline"
          title={t('accounts.everywhere.title')}
          onPress={() => setSheet('everywhere')}
        />
        {may('staff') && (
          <Row
            danger
            icon="storefront-outline"
            title={t(`accounts.${wayOut}.title`)}
            onPress={() => setSheet(wayOut)}
          />
        )}
      </RowGroup>
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet && sheet !== 'password' && (
        <ConfirmSheet
          danger
          title={t(`accounts.${sheet}.title`)}
          message={t(`accounts.${sheet}.detail`)}
          confirmLabel={t(`accounts.${sheet}.title`)}
          onConfirm={exits[sheet]}
          onClose={close}
        />
      )}
    </Screen>
  );
}
