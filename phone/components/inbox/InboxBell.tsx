import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NEWEST, useNewestNoticesQuery } from '@/store/api/inbox';
import { Chip } from '../Chip';
import { IconButton } from '../IconButton';

const MOST_SHOWN = 99;

export function InboxBell() {
  const { t } = useTranslation();
  const unread = useNewestNoticesQuery(NEWEST).currentData?.unread ?? 0;
  return (
    <View>
      <IconButton
        icon={unread ? 'notifications' : 'notifications-outline'}
        label={unread ? t('inbox.bell', { unread }) : t('home.menu.inbox')}
        onPress={() => router.push('/inbox')}
      />
      {unread > 0 && (
        <View aria-hidden style={styles.badge}>
          <Chip tone="lime" label={unread > MOST_SHOWN ? `${MOST_SHOWN}+` : String(unread)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -6, right: -8, pointerEvents: 'none' },
});
