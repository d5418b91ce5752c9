import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormSheet } from '@/components/FormSheet';

interface Props extends Omit<ComponentProps<typeof FormSheet>, 'title'> {
  subject: 'services' | 'products';
  /** Absent while adding. */
  entry?: { id: string; name: string };
  onRemove: (id: string) => Promise<unknown>;
}

/** The form of a service or product, which can also delete the one being edited. */
export function EntrySheet({ subject, entry, onRemove, children, ...sheet }: Props) {
  const { t } = useTranslation();
  const [removing, setRemoving] = useState(false);
  return (
    <FormSheet title={t(`catalogue.${subject}.${entry ? 'edit' : 'add'}`)} {...sheet}>
      {children}
      {entry && (
        <Button
          variant="outline"
          size="small"
          icon="trash-outline"
          label={t(`catalogue.${subject}.remove`)}
          onPress={() => setRemoving(true)}
        />
      )}
      {entry && removing && (
        <ConfirmSheet
          danger
          title={t('catalogue.deleteTitle', { name: entry.name })}
          message={t(`catalogue.${subject}.removeDetail`)}
          confirmLabel={t('common.delete')}
          onConfirm={() => onRemove(entry.id).then(sheet.onClose)}
          onClose={() => setRemoving(false)}
        />
      )}
    </FormSheet>
  );
}
