import { bindOfficialAccount } from '@carwash/core/api/official-account';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { asFailure, failureText } from '@/services/failures';
import { useBindOfficialAccountMutation } from '@/store/api/official-account';
import { CopiedField } from './CopiedField';

const secrets = ['secret', 'callbackToken', 'aesKey'] as const;

/** What the owner can do about WeChat's refusal, where its own words are not enough. */
function Remedy({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const { code, serverAddress, errcode } = asFailure(error);
  if (code === 'oa_address_not_listed' && serverAddress) {
    return <Notice title={t('wechat.credentials.allow', { address: serverAddress })} />;
  }
  if (code !== 'oa_refused' || !errcode) return null;
  return <Notice title={failureText(error)} detail={t('wechat.credentials.code', { errcode })} />;
}

interface Props {
  /** Of the account that is bound now. */
  appId?: string;
  onSaved?: () => void;
  onClose: () => void;
}

export function CredentialsSheet({ appId, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const [bind, { error }] = useBindOfficialAccountMutation();
  const form = useApiForm({
    schema: bindOfficialAccount.body,
    defaults: { appId: appId ?? '', secret: '', callbackToken: '', aesKey: '' },
    send: (body) => bind({ body }).unwrap(),
    onSaved() {
      // An earlier try's refusal may still be showing.
      toast.dismiss();
      onClose();
      onSaved?.();
    },
    refusals: { oa_bad_credentials: 'secret' },
  });
  const same = form.values.appId.trim() === appId;
  const footer = (
    <>
      {!!error && <Remedy error={error} />}
      <Button label={t('wechat.credentials.save')} busy={form.busy} onPress={form.submit} />
    </>
  );
  return (
    <Sheet
      title={t('wechat.credentials.title')}
      dirty={form.dirty}
      footer={footer}
      onClose={onClose}
    >
      <Text tone="muted">{t('wechat.credentials.where')}</Text>
      <CopiedField form={form} name="appId" label="AppID" />
      {!!appId && !same && <Notice title={t('wechat.credentials.switching')} />}
      {secrets.map((name) => (
        <CopiedField
          key={name}
          form={form}
          name={name}
          label={t(`wechat.credentials.${name}`)}
          placeholder={same ? t('wechat.credentials.kept') : undefined}
        />
      ))}
    </Sheet>
  );
}
