import { dayRange, type DayRange } from '@carwash/core/api/analytics';
import { check } from '@carwash/core/problems';
import { addDays, type Day } from '@carwash/core/shop-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateBox } from '@/components/DateBox';
import { Segments } from '@/components/Segments';
import { problemWording } from '@/services/failures';

const spans = ['week', 'thirty', 'month', 'custom'] as const;

interface Props {
  today: Day;
  /** Drawn only while the range is one that the server accepts. */
  children: (range: DayRange) => ReactNode;
}

export function RangeChoice({ today, children }: Props) {
  const { t } = useTranslation();
  const [span, setSpan] = useState<(typeof spans)[number]>('week');
  const presets = {
    week: { from: addDays(today, -6), to: today },
    thirty: { from: addDays(today, -29), to: today },
    month: { from: `${today.slice(0, 7)}-01`, to: today },
  };
  const [custom, setCustom] = useState<Record<keyof DayRange, Day | null>>(presets.thirty);
  const range = check(dayRange, span === 'custom' ? custom : presets[span]);
  const problems = range.ok ? {} : range.fields;
  return (
    <>
      <Segments
        label={t('analytics.range.label')}
        options={spans.map((value) => ({ value, label: t(`analytics.range.${value}`) }))}
        value={span}
        onChange={setSpan}
      />
      {span === 'custom' &&
        (['from', 'to'] as const).map((end) => (
          <DateBox
            key={end}
            label={t(`analytics.range.${end}`)}
            value={custom[end]}
            error={problems[end] && problemWording(problems[end])}
            onChange={(day) => setCustom({ ...custom, [end]: day })}
          />
        ))}
      {range.ok && children(range.value)}
    </>
  );
}
