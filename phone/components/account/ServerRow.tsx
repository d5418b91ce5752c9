import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { answersAt } from '@/services/connection';
import { serverAddressOf } from '@/services/server-address';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { addressChosen, selectAddress } from '@/store/slices/device';
import { FormSheet } from '../FormSheet';
import { Row } from '../Row';
import { TextBox } from '../TextBox';

function ServerSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const saved = useAppSelector((state) => state.device.address) ?? '';
  const [typed, setTyped] = useState(saved);
  const [fault, setFault] = useState<'malformed' | 'silent'>();
  const [busy, setBusy] = useState(false);

  function choose(address: string | null) {
    dispatch(addressChosen(address));
    onClose();
  }

  async function submit() {
    if (!typed.trim()) return choose(null);
    const address = serverAddressOf(typed);
    if (!address) return setFault('malformed');
    setBusy(true);
    if (await answersAt(address)) choose(address);
    else setFault('silent');
    setBusy(false);
  }

  return (
    <FormSheet
      title={t('accounts.server.title')}
      form={{ submit, busy, dirty: typed !== saved }}
      onClose={onClose}
    >
      <TextBox
        label={t('accounts.server.address')}
        hint={t('accounts.server.hint')}
        error={fault && t(`accounts.server.${fault}`)}
        inputMode="url"
        autoCapitalize="none"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}

export function ServerRow() {
  const { t } = useTranslation();
  const address = useAppSelector(selectAddress);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        icon="server-outline"
        title={t('accounts.server.title')}
        subtitle={address || t('accounts.server.standard')}
        onPress={() => setOpen(true)}
      />
      {open && <ServerSheet onClose={() => setOpen(false)} />}
    </>
  );
}
