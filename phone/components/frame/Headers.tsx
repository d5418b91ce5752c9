import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { sizes, space } from '@/theme';
import { DiscardAnswers } from './DiscardAnswers';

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
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

export function FlowHeader(props: Props & { dirty?: boolean; onBack: () => void }) {
  const { title, action, dirty, onBack } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const keep = () => setAsking(false);

  // The swipe on iOS and the back key on Android must not drop typed text either.
  useFocusEffect(
    useCallback(() => {
      if (!dirty || Platform.OS === 'web') return;
      navigation.setOptions({ gestureEnabled: false });
      const backKey = BackHandler.addEventListener('hardwareBackPress', () => {
        setAsking(true);
        return true;
      });
      return () => {
        navigation.setOptions({ gestureEnabled: true });
        backKey.remove();
      };
    }, [dirty, navigation]),
  );

  function discard() {
    setAsking(false);
    onBack();
  }

  return (
    <View style={styles.flow}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={dirty ? () => setAsking(true) : onBack}
      />
      <Text role="heading" variant="header" center numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
      {asking && (
        <Sheet
          title={t('common.discard.title')}
          onClose={keep}
          footer={<DiscardAnswers onKeep={keep} onDiscard={discard} />}
        />
      )}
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
