import { changeMessaging } from '@carwash/core/api/messages';
import * as texts from '@carwash/core/texts';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { Text } from '@/components/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { useChangeMessagingMutation } from '@/store/api/messaging';

const exampleWash: texts.TextedTransaction = {
  plate: '粤B12345',
  serviceName: '标准洗车',
  amountFen: 3000,
  usesDelta: 0,
  balanceAfterFen: 27_000,
  bonusAfterFen: 0,
  usesAfter: null,
  reversesId: null,
};

interface Props {
  sender: texts.TextSender;
  onClose: () => void;
}

export function SignatureSheet({ sender, onClose }: Props) {
  const { t } = useTranslation();
  const [change] = useChangeMessagingMutation();
  const form = useApiForm({
    schema: changeMessaging.body,
    defaults: { signature: sender.signature ?? '' },
    send: (body) => change({ body }).unwrap(),
    onSaved: onClose,
  });
  const asSaved = changeMessaging.body.safeParse(form.values).data ?? form.values;
  const preview = texts.usageText({ ...sender, signature: asSaved.signature ?? null }, exampleWash);
  return (
    <FormSheet title={t('texts.signature.title')} form={form} onClose={onClose}>
      <Field
        form={form}
        name="signature"
        label={t('texts.signature.title')}
        hint={t('texts.signature.hint', {
          min: texts.MIN_SIGNATURE_LENGTH,
          max: texts.MAX_SIGNATURE_LENGTH,
        })}
      />
      <Card role="group" aria-label={t('texts.signature.preview')}>
        <Text variant="caption" tone="muted">
          {t('texts.signature.preview')}
        </Text>
        <Text>{preview}</Text>
      </Card>
    </FormSheet>
  );
}
