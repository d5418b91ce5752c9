import { findVehicle } from '@carwash/core/api/customers';
import { normalisePlate } from '@carwash/core/plates';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Inline } from '@/components/Layout';
import { memberLink } from '@/components/members/links';
import { PlateWarning } from '@/components/members/PlateWarning';
import { ProvinceKeys } from '@/components/members/ProvinceKeys';
import { Notice } from '@/components/Notice';
import { Candidates } from '@/components/scan/Candidates';
import { PhotoStatus } from '@/components/scan/PhotoStatus';
import { usePlatePhoto, type PlatePhoto } from '@/components/scan/usePlatePhoto';
import { Screen } from '@/components/Screen';
import { useApiForm } from '@/hooks/useApiForm';
import { useMay } from '@/hooks/useMay';
import { useOnline } from '@/hooks/useOnline';
import { usePlateLookup } from '@/hooks/usePlateLookup';
import { useWarmCatalogue } from '@/hooks/useWarmCatalogue';
import { hasCamera } from '@/services/photo/device';
import { useAppDispatch } from '@/store/hooks';
import { plateConfirmed } from '@/store/slices/device';
import { colors, space, typography } from '@/theme';

/** A mainland plate is still being typed until it is this long, so it is not yet unusual. */
const SHORTEST_MAINLAND = 7;

/** Sets a mainland plate's first two characters apart, and lets anything else through. */
function plateMask(typed = '') {
  const mask: (RegExp | string)[] = Array.from({ length: typed.length }, () => /./);
  if (/^\p{Script=Han}[A-Z]/iu.test(typed)) mask.splice(2, 0, ' ');
  return mask;
}

function hintFor(photo: PlatePhoto) {
  if (photo.step === 'reading') return 'scan.reading';
  return photo.step === 'read' && photo.candidates.length > 0 ? 'scan.check' : 'members.plateHint';
}

export default function ScanPlate() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const may = useMay();
  const online = useOnline();
  const lookUp = usePlateLookup();
  useWarmCatalogue();
  const isEmpty = useRef(true);
  const { photo, take } = usePlatePhoto({
    onTaken: () => fill(''),
    // Whatever was typed while the photo was on its way stays.
    onRead: (plate) => isEmpty.current && fill(plate),
  });
  const candidates = photo.step === 'read' ? photo.candidates : [];
  const form = useApiForm({
    schema: findVehicle.query,
    defaults: { plate: '' },
    send: async ({ plate }) => ({ plate, known: await lookUp(plate) }),
    onSaved({ plate, known }) {
      dispatch(plateConfirmed(plate));
      const { region } = candidates.find((candidate) => candidate.plate === plate) ?? {};
      const params = { plate, ...(region && { region }) };
      if (known) router.replace(memberLink(known.customerId, known.id));
      else if (may('addVehicle')) router.replace({ pathname: '/vehicles/new', params });
      else refuseUnknown();
    },
    refusals: { not_saved: 'plate' },
  });
  const typed = form.values.plate;
  const photographs = may('scan') && online;

  const arrived = useRef(false);
  useEffect(() => {
    isEmpty.current = !typed;
    if (!arrived.current && photographs && hasCamera()) void take();
    arrived.current = true;
  });

  function fill(plate: string): void {
    form.reset({ plate });
  }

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
      footer={
        <Inline>
          {photographs && (
            <Button
              variant="black"
              icon="camera"
              label={t(photo.step === 'read' ? 'scan.retake' : 'scan.takePhoto')}
              onPress={take}
              style={styles.half}
            />
          )}
          <Button
            label={t('common.confirm')}
            busy={form.busy}
            onPress={form.submit}
            style={styles.half}
          />
        </Inline>
      }
    >
      {online ? (
        <PhotoStatus photo={photo} />
      ) : (
        <Notice tone="neutral" icon="cloud-offline" title={t('scan.offline')} />
      )}
      <Field
        form={form}
        name="plate"
        label={t('members.plate')}
        hint={t(hintFor(photo))}
        right={
          photo.step === 'reading' && (
            <ActivityIndicator aria-hidden color={colors.ink} style={styles.spinner} />
          )
        }
        mask={plateMask}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="search"
        onSubmitEditing={form.submit}
        style={styles.plate}
      />
      {normalisePlate(typed).length >= SHORTEST_MAINLAND && <PlateWarning typed={typed} />}
      <Candidates candidates={candidates} typed={typed} onChoose={fill} />
      <ProvinceKeys typed={typed} onChange={pressKey} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1, paddingHorizontal: space.sm },
  spinner: { marginRight: space.md },
  plate: {
    minHeight: 68,
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
    letterSpacing: 2,
  },
});
