import { ENDINGS, PROVINCES } from '@carwash/core/plates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/Layout';
import { Tap } from '@/components/Tap';
import { Text } from '@/components/Text';
import { useAppSelector } from '@/store/hooks';
import { colors, radii, space } from '@/theme';

const PROVINCE = new RegExp(`^\\s*[${PROVINCES}]?`);
const ENDING = new RegExp(`[${ENDINGS}]?\\s*$`);

interface Props {
  typed: string;
  onChange: (typed: string) => void;
}

/** A plate's Chinese characters, so that the keyboard can stay on letters and digits. */
export function ProvinceKeys({ typed, onChange }: Props) {
  const { t } = useTranslation();
  const provinces = useAppSelector((state) => state.device.provinces ?? PROVINCES);
  const groups = [
    { label: t('members.province'), keys: provinces, place: PROVINCE },
    { label: t('members.ending'), keys: ENDINGS, place: ENDING },
  ];
  return groups.map(({ label, keys, place }) => (
    <Column key={label} gap="sm" role="group" aria-label={label}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <View style={styles.keys}>
        {Array.from(keys, (key) => {
          const chosen = typed.includes(key);
          return (
            <Tap
              key={key}
              onPress={() => onChange(typed.replace(place, chosen ? '' : key))}
              style={[styles.key, chosen && styles.chosen]}
            >
              <Text variant="header" style={chosen && styles.chosenText}>
                {key}
              </Text>
            </Tap>
          );
        })}
      </View>
    </Column>
  ));
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  key: {
    width: '15.5%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.white,
  },
  chosen: { backgroundColor: colors.ink },
  chosenText: { color: colors.white },
});
