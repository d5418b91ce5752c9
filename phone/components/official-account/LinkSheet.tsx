import type { LinkCode } from '@carwash/core/api/official-account';
import { LINK_CODE_MINUTES } from '@carwash/core/official-account';
import { MINUTE_MS } from '@carwash/core/shop-time';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { toast } from 'sonner-native';
import { Loaded, type QueryState } from '@/components/Loaded';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { colors, radii, space } from '@/theme';

const CODE_SIZE = 220;

/** For the code's query: it is replaced just before it ends, and never while someone may be scanning. */
export const renewing = {
  pollingInterval: (LINK_CODE_MINUTES - 0.5) * MINUTE_MS,
  refetchOnFocus: false,
  refetchOnReconnect: false,
};

/** For the query that will show the link. */
export const watching = { pollingInterval: 2000 };

interface Props {
  whose: 'member' | 'owner';
  code: QueryState<LinkCode>;
  linked?: boolean;
  onClose: () => void;
}

/** Shows a one-time code until it has been scanned. */
export function LinkSheet({ whose, code, linked, onClose }: Props) {
  const { t } = useTranslation();
  useEffect(() => {
    if (!linked) return;
    onClose();
    toast.success(t('wechat.link.done'), { id: 'linked' });
  }, [linked, onClose, t]);
  return (
    <Sheet title={t(`wechat.link.${whose}.title`)} onClose={onClose}>
      <Loaded query={code} skeleton={[CODE_SIZE + 2 * space.xl]}>
        {({ url }) => (
          <>
            <View accessible role="img" aria-label={t('wechat.link.code')} style={styles.code}>
              <QRCode value={url} size={CODE_SIZE} />
            </View>
            <Text center tone="muted">
              {t(`wechat.link.${whose}.how`)}
            </Text>
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: {
    alignSelf: 'center',
    padding: space.xl,
    borderRadius: radii.group,
    backgroundColor: colors.white,
  },
});
