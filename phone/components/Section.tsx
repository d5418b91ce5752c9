import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { Column, Inline } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props) {
  return (
    <Column style={styles.section}>
      <Inline>
        <Text role="heading" aria-level={2} variant="section" style={styles.title}>
          {title}
        </Text>
        {action}
      </Inline>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.xs },
  title: { flex: 1 },
});
