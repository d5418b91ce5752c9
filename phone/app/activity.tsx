import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityCard } from '@/components/activity/ActivityCard';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Empty } from '@/components/Empty';
import { PagedList } from '@/components/List';
import { RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { useActivityInfiniteQuery, useStaffQuery } from '@/store/api/staff';

function Log() {
  const { t } = useTranslation();
  const [staffId, setStaffId] = useState<string>();
  const { data: staff = [] } = useStaffQuery();
  const query = useActivityInfiniteQuery({ query: { staffId } });
  const people = [
    { value: undefined, label: t('activity.everyone') },
    ...staff.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <PagedList
      query={query}
      header={
        <RowGroup>
          <ChoiceRow
            icon="funnel-outline"
            title={t('activity.person')}
            options={people}
            value={staffId}
            onChange={setStaffId}
          />
        </RowGroup>
      }
      renderItem={(entry) => <ActivityCard entry={entry} />}
      empty={
        <Empty icon="time-outline" title={t('activity.none')} detail={t('activity.noneDetail')} />
      }
    />
  );
}

export default function ActivityLog() {
  const { t } = useTranslation();
  return (
    <Screen title={t('home.menu.activity')} needs="owner" backTo="/shop" scroll={false}>
      <Log />
    </Screen>
  );
}
