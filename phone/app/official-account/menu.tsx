import { publishMenu, type MenuButton } from '@carwash/core/api/official-account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { Button } from '@/components/Button';
import { MenuEditor } from '@/components/official-account/MenuEditor';
import { WithAccount } from '@/components/official-account/WithAccount';
import { Screen } from '@/components/Screen';
import { toastFailure } from '@/services/failures';
import { usePublishMenuMutation } from '@/store/api/official-account';

export default function MenuScreen() {
  const { t } = useTranslation();
  const [publish, { isLoading }] = usePublishMenuMutation();
  const [draft, setDraft] = useState<MenuButton[]>();
  const [published, setPublished] = useState<MenuButton[]>();
  const dirty = draft !== published;

  function send(menu: MenuButton[]) {
    const done = () => {
      setPublished(menu);
      toast.success(t('wechat.menu.published'));
    };
    return publish({ body: { menu } }).unwrap().then(done, toastFailure);
  }

  const footer = draft && dirty && (
    <Button
      label={t('wechat.menu.publish')}
      busy={isLoading}
      disabled={!publishMenu.body.safeParse({ menu: draft }).success}
      onPress={() => send(draft)}
    />
  );
  return (
    <Screen
      title={t('wechat.menu.title')}
      needs="settings"
      backTo="/official-account"
      dirty={dirty}
      footer={footer}
    >
      <WithAccount>
        {({ menu }) => <MenuEditor menu={draft ?? menu} onChange={setDraft} />}
      </WithAccount>
    </Screen>
  );
}
