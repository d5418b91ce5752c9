import type { Group } from '@carwash/core/api/groups';
import { Column } from '@/components/Layout';
import { OptionRow } from '@/components/OptionRow';

interface Props {
  groups: Group[];
  chosen: string[];
  onChange: (chosen: string[]) => void;
}

export function GroupTicks({ groups, chosen, onChange }: Props) {
  const toggle = (id: string) =>
    onChange(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  return (
    <Column gap="sm">
      {groups.map(({ id, name }) => (
        <OptionRow
          key={id}
          multiple
          title={name}
          selected={chosen.includes(id)}
          onPress={() => toggle(id)}
        />
      ))}
    </Column>
  );
}
