import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  detail?: string;
  action?: ButtonProps;
}

export function Empty({ icon, title, detail, action }: Props) {
  return (
    <View style={styles.empty}>
      <IconDisc name={icon} size={80} />
      <Text variant="header" center>
        {title}
      </Text>
      {!!detail && (
        <Text tone="muted" center>
          {detail}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.md, paddingVertical: 40, paddingHorizontal: space.lg },
  action: { marginTop: space.sm, paddingHorizontal: space.xxl },
});
