import { bindOfficialAccount, type Templates } from '@carwash/core/api/official-account';
import { noticeFields, type NoticeKind } from '@carwash/core/official-account';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { useBindOfficialAccountMutation } from '@/store/api/official-account';
import { CopiedField } from './CopiedField';

interface Props {
  appId: string;
  templates: Templates;
  kind: NoticeKind;
  onClose: () => void;
}

interface Typed {
  id: string;
  fields: Record<string, string>;
}

/** Blank keywords are left out, and a blank ID turns the notice off. */
function asTemplate({ id, fields }: Typed) {
  const named = Object.entries(fields).filter(([, keyword]) => keyword.trim());
  return id.trim() ? { id, fields: Object.fromEntries(named) } : undefined;
}

export function TemplateSheet({ appId, templates, kind, onClose }: Props) {
  const { t } = useTranslation();
  const [bind] = useBindOfficialAccountMutation();
  const blanks = Object.fromEntries(noticeFields[kind].map((field) => [field, '']));
  const saved = templates[kind];
  const typed: Typed = { id: saved?.id ?? '', fields: { ...blanks, ...saved?.fields } };
  const form = useApiForm({
    schema: bindOfficialAccount.body,
    defaults: { templates: { [kind]: typed } },
    toBody: (values) => ({
      appId,
      templates: { ...templates, [kind]: asTemplate(values.templates[kind] ?? typed) },
    }),
    send: (body) => bind({ body }).unwrap(),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t(`wechat.kinds.${kind}`)} form={form} onClose={onClose}>
      <CopiedField
        form={form}
        name={`templates.${kind}.id`}
        label={t('wechat.templates.id')}
        hint={t('wechat.templates.idHint')}
      />
      <Text tone="muted">{t('wechat.templates.keywords')}</Text>
      {noticeFields[kind].map((field) => (
        <CopiedField
          key={field}
          form={form}
          name={`templates.${kind}.fields.${field}`}
          label={t(`wechat.fields.${field}`)}
          optional
        />
      ))}
    </FormSheet>
  );
}
