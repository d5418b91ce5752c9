import { bindOfficialAccount, type OfficialAccount } from '@carwash/core/api/official-account';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { useBindOfficialAccountMutation } from '@/store/api/official-account';
import { CopiedField } from './CopiedField';

export const verifyFileName = (file: OfficialAccount['verifyFile']): string =>
  file ? `MP_verify_${file.name}.txt` : '';

interface Props {
  appId: string;
  file: OfficialAccount['verifyFile'];
  onClose: () => void;
}

export function VerifyFileSheet({ appId, file, onClose }: Props) {
  const { t } = useTranslation();
  const [bind] = useBindOfficialAccountMutation();
  const form = useApiForm({
    schema: bindOfficialAccount.body,
    defaults: { verifyFile: { name: verifyFileName(file), text: file?.text ?? '' } },
    toBody: ({ verifyFile }) => ({
      appId,
      verifyFile: (verifyFile.name + verifyFile.text).trim() ? verifyFile : null,
    }),
    send: (body) => bind({ body }).unwrap(),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('wechat.verify.title')} form={form} onClose={onClose}>
      <Text tone="muted">{t('wechat.verify.why')}</Text>
      <CopiedField
        form={form}
        name="verifyFile.name"
        label={t('wechat.verify.name')}
        placeholder="MP_verify_….txt"
      />
      <CopiedField form={form} name="verifyFile.text" label={t('wechat.verify.text')} />
    </FormSheet>
  );
}
