import { addGroup, type Group } from '@carwash/core/api/groups';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Field } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { useApiForm } from '@/hooks/useApiForm';
import {
  useAddGroupMutation,
  useEditGroupMutation,
  useRemoveGroupMutation,
} from '@/store/api/groups';

/** Without a `group`, adds one. */
export function GroupSheet({ group, onClose }: { group?: Group; onClose: () => void }) {
  const { t } = useTranslation();
  const [add] = useAddGroupMutation();
  const [rename] = useEditGroupMutation();
  const [remove] = useRemoveGroupMutation();
  const [asking, setAsking] = useState(false);
  const form = useApiForm({
    schema: addGroup.body,
    defaults: { name: group?.name ?? '' },
    send: (body) => (group ? rename({ params: { id: group.id }, body }) : add({ body })).unwrap(),
    onSaved: onClose,
    refusals: { name_taken: 'name' },
  });
  if (group && asking) {
    return (
      <ConfirmSheet
        danger
        title={t('catalogue.deleteTitle', { name: group.name })}
        message={t('members.groups.removeWhy')}
        confirmLabel={t('common.delete')}
        onConfirm={() =>
          remove({ params: { id: group.id } })
            .unwrap()
            .then(onClose)
        }
        onClose={() => setAsking(false)}
      />
    );
  }
  return (
    <FormSheet
      title={t(group ? 'members.groups.edit' : 'members.groups.add')}
      form={form}
      onClose={onClose}
    >
      <Field form={form} name="name" label={t('members.groups.name')} />
      {group && (
        <Button
          label={t('members.groups.remove')}
          icon="trash-outline"
          size="small"
          variant="outline"
          onPress={() => setAsking(true)}
        />
      )}
    </FormSheet>
  );
}
