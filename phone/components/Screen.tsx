import type { Ability } from '@carwash/core/permissions';
import type { Href } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useMay } from '@/hooks/useMay';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { goBack } from '@/services/navigation';
import { colors, sizes, space } from '@/theme';
import { Empty } from './Empty';
import { FlowHeader, TabHeader } from './frame/Headers';
import type { AtStake } from './frame/Leaving';

const FLOATING_BUTTON_ROOM = 72;

interface Props extends AtStake {
  /** Without one there is no header. */
  title?: string;
  /** A large title and no back button. */
  tab?: boolean;
  /** A small line over a large title. */
  eyebrow?: string;
  /** At the header's right. */
  action?: ReactNode;
  /** Anyone without it sees "No permission" instead of the contents. */
  needs?: Ability;
  /** Where Back leads when there is no history. */
  backTo?: Href;
  onBack?: () => void;
  /** False when the contents scroll by themselves, as a `List` does. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  /** Stays in view, above the keyboard and the tab bar. */
  footer?: ReactNode;
  floating?: ReactNode;
  children?: ReactNode;
}

const ScrollEnd = createContext(0);

/** Padding that keeps a screen's scrolling contents clear of whatever floats over its foot. */
export const useScrollPadding = () => ({
  paddingHorizontal: space.gutter,
  paddingTop: space.sm,
  paddingBottom: use(ScrollEnd),
});

function Scrolling({ onRefresh, children }: Pick<Props, 'onRefresh' | 'children'>) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[styles.content, useScrollPadding()]}
    >
      {children}
    </ScrollView>
  );
}

function Body({ scroll = true, onRefresh, footer, floating, children }: Props) {
  const clearance = useBottomClearance();
  const end = space.lg + (footer ? 0 : clearance) + (floating ? FLOATING_BUTTON_ROOM : 0);
  return (
    <>
      <View style={styles.fill}>
        <ScrollEnd value={end}>
          {scroll ? <Scrolling onRefresh={onRefresh}>{children}</Scrolling> : children}
        </ScrollEnd>
        {floating}
      </View>
      {!!footer && <View style={[styles.footer, { paddingBottom: clearance }]}>{footer}</View>}
    </>
  );
}

export function Screen(props: Props) {
  const { title, tab, eyebrow, action, needs, backTo, onBack, dirty, unsettled } = props;
  const { t } = useTranslation();
  const may = useMay();
  const { top } = useSafeAreaInsets();
  const allowed = !needs || may(needs);
  const header = { title: title ?? '', action: allowed && action };
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <View role="main" style={styles.column}>
        {title !== undefined &&
          (tab ? (
            <TabHeader {...header} eyebrow={eyebrow} />
          ) : (
            <FlowHeader
              {...header}
              {...{ dirty, unsettled }}
              onBack={onBack ?? (() => goBack(backTo))}
            />
          ))}
        {allowed ? (
          <Body {...props} />
        ) : (
          <Empty
            icon="lock-closed-outline"
            title={t('errors.failures.no_permission')}
            detail={t(needs === 'owner' ? 'common.ownerOnly' : 'common.askOwner')}
          />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg },
  footer: { gap: space.md, paddingHorizontal: space.gutter, paddingTop: space.md },
});
