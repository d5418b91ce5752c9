import {
  inOrder,
  permissions,
  presets,
  type Membership,
  type Permission,
  type Preset,
} from '@carwash/core/permissions';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Chip } from '../Chip';
import { Inline } from '../Layout';
import { RowGroup } from '../Row';
import { Segments } from '../Segments';
import { Toggle } from '../Toggle';

const presetNames = Object.keys(presets) as Preset[];

interface Props {
  value: Permission[];
  onChange: (value: Permission[]) => void;
}

export function PermissionToggles({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Segments
        label={t('staff.preset')}
        options={presetNames.map((name) => ({ value: name, label: t(`staff.presets.${name}`) }))}
        value={presetNames.find((name) => presets[name].join() === value.join())}
        onChange={(name) => name && onChange([...presets[name]])}
      />
      <RowGroup>
        {permissions.map((permission) => (
          <Toggle
            inset
            key={permission}
            title={t(`staff.permissions.${permission}`)}
            subtitle={t(`staff.allows.${permission}`)}
            value={value.includes(permission)}
            onChange={(on) =>
              onChange(
                on ? inOrder([...value, permission]) : value.filter((held) => held !== permission),
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

export function PermissionChips(holder: Partial<Membership> & Pick<Membership, 'permissions'>) {
  const { t } = useTranslation();
  function chips() {
    if (holder.role === 'owner') return <Chip tone="lime" label={t('home.menu.owner')} />;
    if (holder.active === false) return <Chip tone="danger" label={t('staff.disabled')} />;
    if (holder.permissions.length === 0) return <Chip label={t('staff.noPermissions')} />;
    return holder.permissions.map((permission) => (
      <Chip
        key={permission}
        tone={permission === 'refund' ? 'warning' : 'neutral'}
        label={t(`staff.permissions.${permission}`)}
      />
    ));
  }
  return (
    <Inline gap="xs" style={styles.chips}>
      {chips()}
    </Inline>
  );
}

const styles = StyleSheet.create({ chips: { flexWrap: 'wrap', marginTop: space.xs } });
