import { useTranslation } from 'react-i18next';
import type { Language } from '@/locales';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { languageChosen } from '@/store/slices/device';
import { ChoiceRow } from '../ChoiceRow';

export function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ChoiceRow<Language | null>
      icon="language-outline"
      title={t('home.menu.language')}
      options={[
        { value: null, label: t('home.menu.followPhone') },
        { value: 'zh', label: '简体中文' },
        { value: 'en', label: 'English' },
      ]}
      value={useAppSelector((state) => state.device.language)}
      onChange={(language) => dispatch(languageChosen(language))}
    />
  );
}
