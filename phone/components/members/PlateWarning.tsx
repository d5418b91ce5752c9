import { isUnusualPlate, normalisePlate } from '@carwash/core/plates';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';

export function PlateWarning({ typed }: { typed: string }) {
  const { t } = useTranslation();
  const plate = normalisePlate(typed);
  if (!plate || !isUnusualPlate(plate)) return null;
  return <Notice title={t('members.unusual')} detail={t('members.unusualWhy')} />;
}
