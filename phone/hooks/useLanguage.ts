import { useLocales } from 'expo-localization';
import type { Language } from '@/locales';
import { useAppSelector } from '@/store/hooks';

/** The language chosen in the Shop menu, or else the phone's. */
export function useLanguage(): Language {
  const chosen = useAppSelector((state) => state.device.language);
  const [preferred] = useLocales();
  return chosen ?? (preferred.languageCode === 'zh' ? 'zh' : 'en');
}
