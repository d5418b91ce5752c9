import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ChoiceRow';
import { RowGroup } from '@/components/Row';
import { Segments } from '@/components/Segments';
import type { Filters } from '@/services/saved-search';
import type { SavedList } from '@/store/slices/saved-list';

const ABSENCES = [30, 90];

interface Props {
  groups: SavedList['groups'];
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function CustomerFilters({ groups, filters, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Segments
        label={t('members.lastVisit')}
        options={[
          { value: undefined, label: t('members.everyone') },
          ...ABSENCES.map((days) => ({ value: days, label: t('members.notSeen', { days }) })),
        ]}
        value={filters.notSeenDays}
        onChange={(notSeenDays) => onChange({ ...filters, notSeenDays })}
      />
      {groups.length > 0 && (
        <RowGroup>
          <ChoiceRow
            icon="pricetags-outline"
            title={t('members.groups.one')}
            options={[
              { value: undefined, label: t('members.groups.any') },
              ...groups.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={filters.groupId}
            onChange={(groupId) => onChange({ ...filters, groupId })}
          />
        </RowGroup>
      )}
    </>
  );
}
