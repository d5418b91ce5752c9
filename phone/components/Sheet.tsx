import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space, surfaces } from '@/theme';
import { Surface } from '@/theme/surface';
import { useLeaving, type AtStake } from './frame/Leaving';
import { Toasts } from './frame/Toasts';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps extends AtStake {
  title: string;
  onClose: () => void;
  /** Stays in view under the scrolling part. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The black bottom sheet. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children, ...atStake }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { question, request } = useLeaving(atStake, onClose);

  function requestClose() {
    Keyboard.dismiss();
    request();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={requestClose}
            style={[styles.outside, { minHeight: insets.top + space.xl }]}
          />
          <Surface value="dark">
            <View style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, space.gutter) }]}>
              <View style={styles.header}>
                <Text role="heading" variant="total" style={styles.fill}>
                  {question?.title ?? title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                style={[styles.scroll, (!!question || !children) && styles.hidden]}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
              <View style={styles.footer}>{question?.answers ?? footer}</View>
            </View>
          </Surface>
        </KeyboardAvoidingView>
        <Toasts />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  outside: { flexGrow: 1, outlineWidth: 0 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
    // Marks the edge of a sheet that opens over another.
    boxShadow: `0 -1px 0 ${surfaces.dark.line}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.gutter,
    paddingBottom: space.md,
  },
  scroll: { flexGrow: 0 },
  hidden: { display: 'none' },
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  footer: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.md },
});
