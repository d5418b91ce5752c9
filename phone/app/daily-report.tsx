import { editDailyReport, type DailyReportSettings } from '@carwash/core/api/analytics';
import { readClock } from '@carwash/core/shop-time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeField } from '@/components/Field';
import { FormSheet } from '@/components/FormSheet';
import { Loaded } from '@/components/Loaded';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Toggle } from '@/components/Toggle';
import { useApiForm } from '@/hooks/useApiForm';
import { toastFailure } from '@/services/failures';
import { useDailyReportQuery, useEditDailyReportMutation } from '@/store/api/analytics';

function TimeSheet({ time, onClose }: Pick<DailyReportSettings, 'time'> & { onClose: () => void }) {
  const { t } = useTranslation();
  const [edit] = useEditDailyReportMutation();
  const form = useApiForm({
    schema: editDailyReport.body,
    defaults: { time },
    toBody: (values) => ({ time: readClock(values.time) }),
    send: (body) => edit({ body }).unwrap(),
    onSaved: onClose,
  });
  return (
    <FormSheet title={t('analytics.report.title')} form={form} onClose={onClose}>
      <TimeField
        form={form}
        name="time"
        label={t('analytics.report.time')}
        hint={t('analytics.report.timeHint')}
      />
    </FormSheet>
  );
}

function Settings() {
  const { t } = useTranslation();
  const query = useDailyReportQuery();
  const [edit, { isLoading }] = useEditDailyReportMutation();
  const [timing, setTiming] = useState(false);
  return (
    <Loaded query={query} skeleton={[160]}>
      {({ enabled, time }) => (
        <>
          <RowGroup>
            <Toggle
              inset
              title={t('analytics.report.send')}
              subtitle={t('analytics.report.detail')}
              value={enabled}
              disabled={isLoading}
              onChange={(on) =>
                edit({ body: { enabled: on } })
                  .unwrap()
                  .catch(toastFailure)
              }
            />
            <Row
              icon="time-outline"
              title={t('analytics.report.time')}
              value={time}
              onPress={() => setTiming(true)}
            />
          </RowGroup>
          {timing && <TimeSheet time={time} onClose={() => setTiming(false)} />}
        </>
      )}
    </Loaded>
  );
}

export default function DailyReport() {
  const { t } = useTranslation();
  return (
    <Screen title={t('analytics.report.title')} needs="settings" backTo="/shop">
      <Settings />
    </Screen>
  );
}
