import { setBanner } from '@carwash/core/api/official-account';
import { BANNER_LONG_SIDE } from '@carwash/core/official-account';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { toast } from 'sonner-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { isFailure, problemWording, toastFailure } from '@/services/failures';
import { shrink } from '@/services/photo/camera';
import { jpegForm } from '@/services/photo/device';
import { useRemoveBannerMutation, useSetBannerMutation } from '@/store/api/official-account';
import { useAppSelector } from '@/store/hooks';
import { selectAddress } from '@/store/slices/device';
import { radii } from '@/theme';

async function pickBanner(): Promise<FormData | undefined> {
  const picked = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  return picked && jpegForm(setBanner.upload, await shrink(picked, BANNER_LONG_SIDE));
}

/** Whatever is not the server's word comes from a file that the phone could not open. */
const explain = (error: unknown) =>
  isFailure(error) && !(error instanceof Error)
    ? toastFailure(error)
    : toast.error(problemWording({ code: 'bad_picture' }));

export function BannerSheet({ path, onClose }: { path: string | null; onClose: () => void }) {
  const { t } = useTranslation();
  const address = useAppSelector(selectAddress);
  const [upload, uploading] = useSetBannerMutation();
  const [remove, removing] = useRemoveBannerMutation();
  const choose = () =>
    pickBanner()
      .then((body) => body && upload({ body }).unwrap())
      .catch(explain);
  const footer = (
    <>
      <Button label={t('wechat.banner.choose')} busy={uploading.isLoading} onPress={choose} />
      {path && (
        <Button
          label={t('wechat.banner.remove')}
          variant="outline"
          busy={removing.isLoading}
          onPress={() => remove().unwrap().catch(toastFailure)}
        />
      )}
    </>
  );
  return (
    <Sheet title={t('wechat.banner.title')} footer={footer} onClose={onClose}>
      {path && (
        <Image
          accessibilityLabel={t('wechat.banner.title')}
          source={{ uri: `${address}${path}` }}
          style={styles.banner}
        />
      )}
      <Text tone="muted">{t('wechat.banner.hint')}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%', aspectRatio: 2, borderRadius: radii.group },
});
