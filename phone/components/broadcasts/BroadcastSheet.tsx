import { addBroadcast, MASS_SEND } from '@carwash/core/api/broadcasts';
import { clockTime, day } from '@carwash/core/api/fields';
import { addDays, readClock, shopDay, shopInstant, type Day } from '@carwash/core/shop-time';
import { useTranslation } from 'react-i18next';
import { ChoiceField, DateField, Field, TimeField, useField } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { Labelled } from '@/components/Labelled';
import { Loaded } from '@/components/Loaded';
import { GroupTicks } from '@/components/members/GroupTicks';
import { useApiForm, type ApiForm } from '@/hooks/useApiForm';
import { useAddBroadcastMutation } from '@/store/api/broadcasts';
import { useGroupsQuery } from '@/store/api/groups';
import { Audience } from './Audience';

interface Values {
  groupIds: string[];
  content: string;
  later: boolean;
  date: Day | null;
  /** The time of day as typed, under the name that the server's problems come by. */
  sendAt: string;
}

function toBody({ groupIds, content, later, date, sendAt }: Values) {
  const message = { groupIds, content };
  if (!later) return message;
  const [onDay, atTime] = [day.safeParse(date).data, clockTime.safeParse(readClock(sendAt)).data];
  if (!onDay) return { ...message, date: { unreadable: 'bad_date' } };
  if (!atTime) return { ...message, sendAt: { unreadable: 'bad_time' } };
  return { ...message, sendAt: shopInstant(onDay, atTime).toISOString() };
}

function GroupsField({ form }: { form: ApiForm<Values> }) {
  const { t } = useTranslation();
  const query = useGroupsQuery();
  const { onChange, error } = useField(form, 'groupIds');
  const hint = query.currentData?.length === 0 ? t('broadcasts.noGroups') : undefined;
  return (
    <Labelled label={t('broadcasts.groups')} error={hint ? undefined : error} hint={hint}>
      <Loaded query={query} skeleton={[60]}>
        {(groups) => (
          <GroupTicks groups={groups} chosen={form.values.groupIds} onChange={onChange} />
        )}
      </Loaded>
    </Labelled>
  );
}

export function BroadcastSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [add] = useAddBroadcastMutation();
  const today = shopDay(new Date());
  const tomorrow = { later: true, date: addDays(today, 1), sendAt: '10:00' };
  const defaults: Values = { groupIds: [], content: '', ...tomorrow };
  const form = useApiForm({
    schema: addBroadcast.body,
    defaults,
    toBody,
    send: (body) => add({ body }).unwrap(),
    onSaved: onClose,
  });
  const { groupIds, later, date } = form.values;
  const timings = [
    { value: true, label: t('broadcasts.later') },
    { value: false, label: t('broadcasts.now') },
  ];
  return (
    <FormSheet
      title={t('broadcasts.add')}
      form={form}
      submitLabel={t(later ? 'broadcasts.schedule' : 'broadcasts.send')}
      onClose={onClose}
    >
      <GroupsField form={form} />
      {groupIds.length > 0 && (
        <Audience groupIds={groupIds} date={later ? day.safeParse(date).data : undefined} />
      )}
      <Field
        form={form}
        name="content"
        multiline
        label={t('broadcasts.content')}
        hint={t('broadcasts.contentHint', { most: MASS_SEND.characters })}
      />
      <ChoiceField
        form={form}
        name="later"
        segments
        label={t('broadcasts.when')}
        options={timings}
      />
      {later && (
        <>
          <DateField form={form} name="date" label={t('broadcasts.date')} min={today} />
          <TimeField
            form={form}
            name="sendAt"
            label={t('broadcasts.time')}
            hint={t('broadcasts.timeHint')}
          />
        </>
      )}
    </FormSheet>
  );
}
