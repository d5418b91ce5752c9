import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionGroup, OptionRow } from '@/components/OptionRow';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import type { Language } from '@/locales';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { languageChosen } from '@/store/slices/device';

const ownNames = { zh: '简体中文', en: 'English' };

export function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => state.device.language);
  const [open, setOpen] = useState(false);
  const title = t('home.menu.language');
  const nameOf = (language: Language | null) =>
    language ? ownNames[language] : t('home.menu.followPhone');

  return (
    <>
      <Row
        icon="language-outline"
        title={title}
        subtitle={nameOf(chosen)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <OptionGroup label={title}>
            {([null, 'zh', 'en'] as const).map((language) => (
              <OptionRow
                key={String(language)}
                title={nameOf(language)}
                selected={language === chosen}
                onPress={() => {
                  dispatch(languageChosen(language));
                  setOpen(false);
                }}
              />
            ))}
          </OptionGroup>
        </Sheet>
      )}
    </>
  );
}
