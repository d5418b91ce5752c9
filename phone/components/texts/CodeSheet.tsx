import { topUpMessaging } from '@carwash/core/api/messages';
import { formatYuan } from '@carwash/core/money';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Field } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { useApiForm } from '@/hooks/useApiForm';
import { useTopUpMessagingMutation } from '@/store/api/messaging';

export function CodeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [topUp] = useTopUpMessagingMutation();
  const form = useApiForm({
    schema: topUpMessaging.body,
    defaults: { code: '' },
    send: (body) => topUp({ body }).unwrap(),
    onSaved({ smsBalanceFen }) {
      toast.success(t('texts.topUp.done', { amount: formatYuan(smsBalanceFen) }));
      onClose();
    },
    refusals: { bad_code: 'code', too_many: 'code' },
  });
  return (
    <FormSheet
      title={t('texts.topUp.title')}
      submitLabel={t('texts.topUp.action')}
      form={form}
      onClose={onClose}
    >
      <Field
        form={form}
        name="code"
        label={t('texts.topUp.code')}
        hint={t('texts.topUp.hint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
