import { editStaff, type StaffMember } from '@carwash/core/api/staff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiForm } from '@/hooks/useApiForm';
import { useEditStaffMutation } from '@/store/api/staff';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { FormSheet } from '../FormSheet';
import { PermissionChips, PermissionToggles } from './Permissions';

export function StaffSheet({ member, onClose }: { member: StaffMember; onClose: () => void }) {
  const { t } = useTranslation();
  const [edit] = useEditStaffMutation();
  const [disabling, setDisabling] = useState(false);
  const { id, name, active, permissions } = member;
  const form = useApiForm({
    schema: editStaff.body,
    defaults: { permissions },
    send: (body) => edit({ params: { id }, body }).unwrap(),
    onSaved: onClose,
  });

  if (disabling || !active) {
    const change = active ? 'disable' : 'enable';
    return (
      <ConfirmSheet
        danger={active}
        title={name}
        message={t(`staff.${change}Detail`)}
        confirmLabel={t(`staff.${change}`)}
        onConfirm={() => edit({ params: { id }, body: { active: !active } }).unwrap()}
        onClose={onClose}
      >
        {!active && <PermissionChips permissions={permissions} />}
      </ConfirmSheet>
    );
  }
  return (
    <FormSheet title={name} form={form} onClose={onClose}>
      <PermissionToggles
        value={form.values.permissions}
        onChange={(chosen) => form.setValue('permissions', chosen, { shouldDirty: true })}
      />
      <Button variant="danger" label={t('staff.disable')} onPress={() => setDisabling(true)} />
    </FormSheet>
  );
}
