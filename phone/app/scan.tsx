import { findVehicle } from '@carwash/core/api/customers';
import { normalisePlate } from '@carwash/core/plates';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { memberLink } from '@/components/members/links';
import { PlateWarning } from '@/components/members/PlateWarning';
import { ProvinceKeys } from '@/components/members/ProvinceKeys';
import { Screen } from '@/components/Screen';
import { useApiForm } from '@/hooks/useApiForm';
import { useMay } from '@/hooks/useMay';
import { useLazyPlateLookupQuery } from '@/store/api/customers';
import { typography } from '@/theme';

/** A mainland plate is still being typed until it is this long, so it is not yet unusual. */
const SHORTEST_MAINLAND = 7;

/** Sets a mainland plate's first two characters apart, and lets anything else through. */
function plateMask(typed = '') {
  const mask: (RegExp | string)[] = Array.from({ length: typed.length }, () => /./);
  if (/^\p{Script=Han}[A-Z]/iu.test(typed)) mask.splice(2, 0, ' ');
  return mask;
}

export default function ScanPlate() {
  const { t } = useTranslation();
  const may = useMay();
  const [lookUp] = useLazyPlateLookupQuery();
  const form = useApiForm({
    schema: findVehicle.query,
    defaults: { plate: '' },
    send: async (query) => ({ ...query, known: (await lookUp({ query }).unwrap()).items[0] }),
    onSaved({ plate, known }) {
      if (known) router.replace(memberLink(known.customerId, known.id));
      else if (may('addVehicle')) router.replace({ pathname: '/vehicles/new', params: { plate } });
      else refuseUnknown();
    },
  });
  const typed = form.values.plate;

  function refuseUnknown(): void {
    form.setError('plate', { message: t('members.unknownPlate') });
  }

  function pressKey(plate: string) {
    form.setValue('plate', plate, { shouldValidate: !!plate });
    form.setFocus('plate');
  }

  return (
    <Screen
      title={t('members.scan')}
      needs="lookUp"
      footer={<Button label={t('common.confirm')} busy={form.busy} onPress={form.submit} />}
    >
      <Field
        form={form}
        name="plate"
        label={t('members.plate')}
        hint={t('members.plateHint')}
        mask={plateMask}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="search"
        onSubmitEditing={form.submit}
        style={styles.plate}
      />
      {normalisePlate(typed).length >= SHORTEST_MAINLAND && <PlateWarning typed={typed} />}
      <ProvinceKeys typed={typed} onChange={pressKey} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  plate: {
    minHeight: 68,
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
    letterSpacing: 2,
  },
});
