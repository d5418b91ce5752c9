import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BroadcastList } from '@/components/broadcasts/BroadcastList';
import { BroadcastSheet } from '@/components/broadcasts/BroadcastSheet';
import { AddButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { useMe } from '@/hooks/useMe';

export default function Broadcasts() {
  const { t } = useTranslation();
  const bound = useMe().shop?.oaConnected === true;
  const [writing, setWriting] = useState(false);
  return (
    <Screen
      title={t('broadcasts.title')}
      needs="settings"
      backTo="/official-account"
      scroll={false}
      floating={bound && <AddButton label={t('broadcasts.add')} onPress={() => setWriting(true)} />}
    >
      <BroadcastList bound={bound} />
      {writing && <BroadcastSheet onClose={() => setWriting(false)} />}
    </Screen>
  );
}
