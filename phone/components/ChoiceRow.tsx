import { useState } from 'react';
import type { IconName } from './Icon';
import { OptionGroup, OptionRow } from './OptionRow';
import { Row } from './Row';
import type { SegmentsProps } from './Segments';
import { Sheet } from './Sheet';

interface Props<Value> extends Omit<SegmentsProps<Value>, 'label'> {
  icon: IconName;
  title: string;
}

/** A row that shows the current choice, and opens the others in a sheet. */
export function ChoiceRow<Value>({ icon, title, options, value, onChange }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Row icon={icon} title={title} subtitle={chosen?.label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <OptionGroup label={title}>
            {options.map((option) => (
              <OptionRow
                key={String(option.value)}
                title={option.label}
                selected={option === chosen}
                onPress={() => {
                  onChange(option.value);
                  setOpen(false);
                }}
              />
            ))}
          </OptionGroup>
        </Sheet>
      )}
    </>
  );
}
