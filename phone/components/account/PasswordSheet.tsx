import { changePassword } from '@carwash/core/api/accounts';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useApiForm } from '@/hooks/useApiForm';
import { useChangePasswordMutation } from '@/store/api/accounts';
import { FormSheet } from '../FormSheet';
import { PasswordField } from './Credentials';

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [change] = useChangePasswordMutation();
  const form = useApiForm({
    schema: changePassword.body,
    defaults: { currentPassword: '', newPassword: '' },
    send: (body) => change({ body }).unwrap(),
    onSaved() {
      onClose();
      toast.success(t('accounts.passwordChanged'));
    },
  });
  return (
    <FormSheet title={t('accounts.changePassword')} form={form} onClose={onClose}>
      <PasswordField form={form} name="currentPassword" label={t('accounts.currentPassword')} />
      <PasswordField form={form} name="newPassword" label={t('accounts.newPassword')} fresh />
    </FormSheet>
  );
}
