import { use } from 'react';
import type { DateBoxProps } from '@/components/DateBox';
import { sizes, space } from '@/theme';
import { Surface, useSurface } from '@/theme/surface';

/** The phone's date picker draws nothing in a browser, which has one of its own. */
export function DateInput({ label, error, value, onChange, min, max }: DateBoxProps) {
  const { text, muted } = useSurface();
  return (
    <input
      type="date"
      aria-label={label}
      aria-invalid={!!error}
      value={value ?? ''}
      min={min}
      max={max ?? '9999-12-31'}
      onChange={(event) => onChange(event.target.value || null)}
      style={{ ...bare, color: value ? text : muted, colorScheme: use(Surface) }}
    />
  );
}

const bare = {
  flex: 1,
  minWidth: 0,
  height: sizes.touch,
  padding: `0 ${space.sm}px 0 0`,
  border: 0,
  background: 'none',
  font: '500 16px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};
