import { StyleSheet } from 'react-native';
import { Inline } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  value: string;
  tone?: 'text' | 'muted' | 'danger' | 'positive';
  /** The line that the others add up to. */
  total?: boolean;
}

export function ValueRow({ label, value, tone, total }: Props) {
  return (
    <Inline role="group" aria-label={label} style={total && styles.wrapping}>
      <Text
        variant={total ? 'strong' : 'body'}
        tone={total ? 'text' : 'muted'}
        style={total ? styles.rest : styles.label}
      >
        {label}
      </Text>
      <Text
        variant={total ? 'total' : 'label'}
        tone={tone}
        style={[styles.value, !total && styles.rest]}
      >
        {value}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '55%' },
  value: { marginLeft: 'auto', textAlign: 'right' },
  rest: { flex: 1 },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
});
