import { createInvite, type Invite } from '@carwash/core/api/staff';
import { presets, type Permission } from '@carwash/core/permissions';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useApiForm } from '@/hooks/useApiForm';
import { useMe } from '@/hooks/useMe';
import { useShopTime } from '@/hooks/useShopTime';
import { useCreateInviteMutation, useWithdrawInviteMutation } from '@/store/api/staff';
import { EmailField } from '../account/Credentials';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { FormSheet } from '../FormSheet';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { PermissionChips, PermissionToggles } from './Permissions';

export function NewInviteSheet(props: { onMade: (invite: Invite) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const [create] = useCreateInviteMutation();
  const form = useApiForm({
    schema: createInvite.body,
    defaults: { email: '', permissions: [...presets.washer] as Permission[] },
    send: (body) => create({ body }).unwrap(),
    onSaved: props.onMade,
    refusals: { already_in_shop: 'email' },
  });
  return (
    <FormSheet
      title={t('staff.invite')}
      submitLabel={t('staff.makeCode')}
      form={form}
      onClose={props.onClose}
    >
      <EmailField form={form} name="email" autoComplete="off" hint={t('staff.emailHint')} />
      <PermissionToggles
        value={form.values.permissions}
        onChange={(chosen) => form.setValue('permissions', chosen, { shouldDirty: true })}
      />
    </FormSheet>
  );
}

export function InviteSheet({ invite, onClose }: { invite: Invite; onClose: () => void }) {
  const { t } = useTranslation();
  const { shop } = useMe();
  const { moment } = useShopTime();
  const [withdraw] = useWithdrawInviteMutation();
  const [withdrawing, setWithdrawing] = useState(false);
  const { id, email, code } = invite;

  async function copy() {
    const copied = await setStringAsync(t('staff.invitation', { shop: shop?.name, email, code }));
    if (copied) toast.success(t('staff.copied'));
  }

  if (withdrawing) {
    return (
      <ConfirmSheet
        danger
        title={t('staff.withdraw')}
        message={t('staff.withdrawDetail', { email })}
        confirmLabel={t('staff.withdraw')}
        onConfirm={() => withdraw({ params: { id } }).unwrap()}
        onClose={onClose}
      />
    );
  }
  const actions = (
    <>
      <Button icon="copy-outline" label={t('staff.copy')} onPress={copy} />
      <Button variant="outline" label={t('staff.withdraw')} onPress={() => setWithdrawing(true)} />
    </>
  );
  return (
    <Sheet title={t('accounts.welcome.code')} footer={actions} onClose={onClose}>
      <Card>
        <Text selectable center variant="figure" tone="positive">
          {`${code.slice(0, 3)} ${code.slice(3)}`}
        </Text>
        <Text center tone="muted">
          {t('staff.until', { when: moment(invite.expiresAt) })}
        </Text>
      </Card>
      <Text>{t('staff.howToJoin', { email })}</Text>
      <PermissionChips permissions={invite.permissions} />
    </Sheet>
  );
}
