import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { sizes, space } from '@/theme';
import { useLeaving, type AtStake } from './Leaving';

interface Props {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ title, eyebrow, action }: Props & { eyebrow?: string }) {
  return (
    <View style={styles.tab}>
      <View style={styles.title}>
        {!!eyebrow && (
          <Text tone="muted" numberOfLines={1}>
            {eyebrow}
          </Text>
        )}
        <Text role="heading" variant={eyebrow ? 'total' : 'title'} numberOfLines={1}>
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

export function FlowHeader(props: Props & AtStake & { onBack: () => void }) {
  const { title, action, onBack } = props;
  const { t } = useTranslation();
  const { question, request } = useLeaving(props, onBack);
  return (
    <View style={styles.flow}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={request} />
      <Text role="heading" variant="header" center numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
      {question && <Sheet title={question.title} onClose={request} footer={question.answers} />}
    </View>
  );
}

const bar = { flexDirection: 'row', alignItems: 'center', gap: space.sm } as const;

const styles = StyleSheet.create({
  tab: { ...bar, paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom: space.sm },
  flow: { ...bar, paddingHorizontal: space.md, paddingVertical: space.sm },
  title: { flex: 1 },
  action: { minWidth: sizes.touch },
});
