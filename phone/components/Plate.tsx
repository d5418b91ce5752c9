import { guessRegion, type Region } from '@carwash/core/plates';
import { StyleSheet, View } from 'react-native';
import { colors, plateColors } from '@/theme';
import { Text } from './Text';

const NEW_ENERGY_LENGTH = 8;

function paintOf(plate: string, region: Region): keyof typeof plateColors {
  if (region !== 'mainland') return ({ HK: 'yellow', MO: 'black', TW: 'white' } as const)[region];
  if (/[港澳使领]$/.test(plate)) return 'black';
  if (/[学挂]$/.test(plate)) return 'yellow';
  if (plate.endsWith('警')) return 'white';
  return plate.length === NEW_ENERGY_LENGTH ? 'green' : 'blue';
}

const fontSizes = { small: 14, regular: 20, large: 30 };

interface Props {
  plate: string;
  region?: Region;
  size?: keyof typeof fontSizes;
}

/** Drawn in the real plate's colours, so that it can be matched to the car at a glance. */
export function Plate({ plate, region = guessRegion(plate), size = 'regular' }: Props) {
  const { ground, text } = plateColors[paintOf(plate, region)];
  const fontSize = fontSizes[size];
  const lettering = {
    color: text,
    borderColor: text,
    fontSize,
    lineHeight: fontSize * 1.45,
    letterSpacing: fontSize / 14,
    paddingHorizontal: fontSize * 0.45,
    borderWidth: size === 'small' ? 1 : 1.5,
  };
  return (
    <View style={styles.hug}>
      <View style={[styles.plate, { backgroundColor: ground }]}>
        <Text maxFontSizeMultiplier={1.2} style={[styles.lettering, lettering]}>
          {plate}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row', maxWidth: '100%' },
  plate: { flexShrink: 1, padding: 2, borderRadius: 7, boxShadow: `0 0 0 0.5px ${colors.outline}` },
  lettering: { borderRadius: 5, fontWeight: '800' },
});
