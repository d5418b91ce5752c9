import { useEffect, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { useLanguage } from '@/hooks/useLanguage';
import { useSavedListUpkeep } from '@/hooks/useSavedList';
import { i18n } from '@/locales';
import { watchServer } from '@/services/connection';
import { useMeQuery } from '@/store/api/me';
import { useAppSelector } from '@/store/hooks';
import { selectAddress } from '@/store/slices/device';

const ACCOUNT_REFRESH_MS = 15_000;

/** Keeps the language, the connection's state and the user's permissions current. */
export function Upkeep() {
  const language = useLanguage();
  const address = useAppSelector(selectAddress);
  const token = useAppSelector((state) => state.session.token);

  useMeQuery(undefined, {
    skip: !token,
    pollingInterval: ACCOUNT_REFRESH_MS,
    skipPollingIfUnfocused: true,
  });

  useSavedListUpkeep();

  useEffect(() => watchServer(address), [address]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    // Screen readers and the choice of Chinese glyphs both go by the page's language.
    if (Platform.OS === 'web') {
      document.documentElement.setAttribute('lang', language === 'zh' ? 'zh-Hans' : 'en');
    }
  }, [language]);

  return null;
}
