import type { Activity } from '@carwash/core/api/activity';
import { formatYuan } from '@carwash/core/money';
import { useTranslation } from 'react-i18next';
import { useShopTime } from '@/hooks/useShopTime';
import { useServicesQuery } from '@/store/api/catalogue';
import { Avatar } from '../Avatar';
import { Row } from '../Row';
import { Text } from '../Text';

export function ActivityCard({ entry }: { entry: Activity }) {
  const { t } = useTranslation();
  const { moment } = useShopTime();
  const { before, after } = entry;
  const { data: services } = useServicesQuery(
    { query: { archived: 'true' } },
    { skip: !before?.serviceId && !after?.serviceId, refetchOnMountOrArgChange: 60 },
  );

  // A newer server may log things that this app has no words for.
  const worded = (group: string, name: unknown) =>
    t(`${group}.${String(name)}`, { defaultValue: String(name) });

  function shown(field: string, value: unknown): string {
    if (value === null || value === undefined || value === '') return t('activity.nothing');
    if (typeof value === 'boolean') return t(value ? 'activity.yes' : 'activity.no');
    if (Array.isArray(value)) {
      const names = value.map((name) => worded('staff.permissions', name));
      return names.join(', ') || t('activity.nothing');
    }
    if (field.endsWith('Fen')) return formatYuan(Number(value));
    if (field === 'type') return worded('common.cardTypes', value);
    if (field === 'serviceId') return services?.find(({ id }) => id === value)?.name ?? '…';
    return typeof value === 'string' ? value : JSON.stringify(value);
  }

  function change(field: string): string {
    if (field === 'customerId') return t('activity.changed');
    const sides = [before, after].filter((side) => side && field in side);
    return sides.map((side) => shown(field, side?.[field])).join(' → ');
  }

  return (
    <Row
      card
      left={<Avatar name={entry.staffName} />}
      title={[worded('activity.actions', entry.action), entry.subject].filter(Boolean).join(' · ')}
    >
      {Object.keys({ ...before, ...after }).map((field) => (
        <Text key={field}>
          <Text tone="muted">{worded('activity.fields', field)} </Text>
          {change(field)}
        </Text>
      ))}
      <Text variant="caption" tone="muted">
        {entry.staffName} · {moment(entry.createdAt)}
      </Text>
    </Row>
  );
}
