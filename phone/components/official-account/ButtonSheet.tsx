import {
  groupHeadSchema,
  subButtonSchema,
  topButtonSchema,
  type MenuButton,
} from '@carwash/core/api/official-account';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { ChoiceField, Field } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { useApiForm } from '@/hooks/useApiForm';
import { CopiedField } from './CopiedField';

/** A sub-menu is named first, and gets its buttons afterwards. */
const draftSchema = z.discriminatedUnion('kind', [topButtonSchema, groupHeadSchema]);

interface Props {
  button?: MenuButton;
  inGroup: boolean;
  /** Null removes the button. */
  onSave: (button: MenuButton | null) => void;
  onClose: () => void;
}

export function ButtonSheet({ button, inGroup, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const buttons = button?.kind === 'group' ? button.buttons : [];
  const form = useApiForm({
    schema: inGroup ? subButtonSchema : draftSchema,
    defaults: {
      kind: button?.kind ?? 'link',
      name: button?.name ?? '',
      url: button?.kind === 'link' ? button.url : '',
    },
    send: (typed) => Promise.resolve(typed.kind === 'group' ? { ...typed, buttons } : typed),
    onSaved: onSave,
  });
  const kinds = inGroup ? (['link', 'buy'] as const) : (['link', 'buy', 'group'] as const);
  return (
    <FormSheet
      title={t(button ? 'wechat.menu.edit' : 'wechat.menu.add')}
      submitLabel={t('common.done')}
      form={form}
      onClose={onClose}
    >
      <Field
        form={form}
        name="name"
        label={t('wechat.menu.name')}
        hint={t(inGroup ? 'wechat.menu.subNameHint' : 'wechat.menu.nameHint')}
      />
      {buttons.length === 0 && (
        <ChoiceField
          segments
          form={form}
          name="kind"
          label={t('wechat.menu.opens')}
          options={kinds.map((value) => ({ value, label: t(`wechat.menu.kinds.${value}`) }))}
        />
      )}
      {form.values.kind === 'link' && (
        <CopiedField form={form} name="url" label={t('wechat.menu.url')} inputMode="url" />
      )}
      {button && (
        <Button label={t('common.delete')} variant="outline" onPress={() => onSave(null)} />
      )}
    </FormSheet>
  );
}
