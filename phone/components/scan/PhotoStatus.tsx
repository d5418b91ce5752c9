import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import type { PlatePhoto } from './usePlatePhoto';

/** Under this, the reader is wrong often enough to ask for a second look. */
const SURE = 0.5;

export function PhotoStatus({ photo }: { photo: PlatePhoto }) {
  const { t } = useTranslation();
  switch (photo.step) {
    case 'none':
    case 'reading':
      return null;
    case 'denied':
      return (
        <Notice
          title={t('scan.denied')}
          detail={t('scan.deniedHow')}
          action={{ label: t('scan.openSettings'), onPress: openSettings }}
        />
      );
    case 'failed':
      return <Notice tone="danger" title={t('scan.failed')} detail={photo.why} />;
    case 'read': {
      const [best] = photo.candidates;
      if (!best) return <Notice title={t('scan.noPlate')} detail={t('scan.noPlateHow')} />;
      return best.confidence < SURE ? <Notice title={t('scan.unsure')} /> : null;
    }
  }
}
