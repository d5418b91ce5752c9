import type { DayRange } from '@carwash/core/api/analytics';
import { formatYuan } from '@carwash/core/money';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Loaded } from '@/components/Loaded';
import { Row, RowGroup } from '@/components/Row';
import { Text } from '@/components/Text';
import { useStaffAnalyticsQuery } from '@/store/api/analytics';
import { colors } from '@/theme';
import { Bars } from './Bars';

/** More names than this do not fit under the bars. The list has everyone. */
const MOST_CHARTED = 5;

export function StaffFigures({ range }: { range: DayRange }) {
  const { t } = useTranslation();
  const query = useStaffAnalyticsQuery({ query: range });
  const title = t('analytics.staff.leaders');
  return (
    <Loaded query={query} skeleton={[260, 160]}>
      {({ staff }) => (
        <>
          <Card>
            <Text variant="label" tone="muted">
              {title}
            </Text>
            <Bars
              label={title}
              groups={staff.slice(0, MOST_CHARTED).map(({ name, revenueFen }) => ({
                name,
                bars: [{ value: revenueFen / 100, color: colors.chosen }],
              }))}
            />
          </Card>
          <RowGroup>
            {staff.map(({ staffId, name, redemptions, issues, revenueFen }) => (
              <Row
                key={staffId}
                left={<Avatar name={name} />}
                title={name}
                subtitle={t('analytics.staff.work', { redemptions, issues })}
                value={formatYuan(revenueFen)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Loaded>
  );
}
