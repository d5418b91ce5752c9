import { editOfficialAccount } from '@carwash/core/api/official-account';
import { FINAL_REMINDER_DAYS, REMINDER_CLOCK } from '@carwash/core/official-account';
import { useTranslation } from 'react-i18next';
import { Field } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { WholeField } from '@/components/NumberField';
import { useApiForm } from '@/hooks/useApiForm';
import { useEditOfficialAccountMutation } from '@/store/api/official-account';

function useSetting<Values extends Record<string, unknown>>(defaults: Values, onSaved: () => void) {
  const [edit] = useEditOfficialAccountMutation();
  return useApiForm({
    schema: editOfficialAccount.body,
    defaults,
    send: (body) => edit({ body }).unwrap(),
    onSaved,
  });
}

export function WelcomeSheet({ text, onClose }: { text: string; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSetting({ welcomeText: text }, onClose);
  return (
    <FormSheet title={t('wechat.welcome.title')} form={form} onClose={onClose}>
      <Field
        form={form}
        name="welcomeText"
        label={t('wechat.welcome.label')}
        hint={t('wechat.welcome.hint')}
        multiline
      />
    </FormSheet>
  );
}

export function LeadDaysSheet({ days, onClose }: { days: number; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSetting({ reminderLeadDays: days }, onClose);
  return (
    <FormSheet title={t('wechat.reminders.title')} form={form} onClose={onClose}>
      <WholeField
        form={form}
        name="reminderLeadDays"
        label={t('wechat.reminders.label')}
        hint={t('wechat.reminders.hint', { time: REMINDER_CLOCK, final: FINAL_REMINDER_DAYS })}
      />
    </FormSheet>
  );
}
