import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { colors, space, typography } from '@/theme';
import { axisFor } from './chart-maths';

const HEIGHT = 150;
const WIDEST_BAR = 36;
const DIGIT_WIDTH = 8;

const tick = (value: number | string) => Number(value).toLocaleString('en');

interface Props {
  /** What the chart shows, for a screen reader. */
  label: string;
  /** The bars of a group stand side by side. */
  groups: { name?: string; bars: { value: number; color: string }[] }[];
  /** The group that is marked. A touch anywhere in a group's column chooses it. */
  choice?: { index: number; onChange: (index: number) => void };
}

/** A bar chart that fits its card without scrolling. */
export function Bars({ label, groups, choice }: Props) {
  const [fullWidth, setFullWidth] = useState(0);
  const { step, above, below } = axisFor(groups.flatMap(({ bars }) => bars.map((b) => b.value)));
  const axisWidth = (tick(step * Math.max(above, below)).length + 1) * DIGIT_WIDTH + space.xs;
  const width = fullWidth - axisWidth;
  const slot = width / groups.length;
  const barsInGroup = groups[0]?.bars.length ?? 1;
  const barWidth = Math.min(WIDEST_BAR, (slot * 0.7) / barsInGroup);
  const gap = slot - barWidth * barsInGroup;
  const stepHeight = HEIGHT / (above + below);
  const data = groups.flatMap(({ name, bars }) =>
    bars.map(({ value, color }, index) => ({
      value,
      frontColor: color,
      label: name,
      spacing: index === barsInGroup - 1 ? gap : 0,
    })),
  );
  return (
    <View
      role="img"
      aria-label={label}
      onLayout={(event) => setFullWidth(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && (
        <BarChart
          data={data}
          width={width}
          height={stepHeight * above}
          stepHeight={stepHeight}
          stepValue={step}
          maxValue={step * above}
          noOfSections={above}
          negativeStepHeight={stepHeight}
          negativeStepValue={step}
          mostNegativeValue={-step * below}
          noOfSectionsBelowXAxis={below}
          barWidth={barWidth}
          spacing={gap}
          // The browser build draws this space twice.
          initialSpacing={gap / 4}
          endSpacing={0}
          barBorderRadius={Math.min(space.xs, barWidth / 2)}
          yAxisLabelWidth={axisWidth}
          yAxisExtraHeight={typography.caption.lineHeight}
          yAxisThickness={0}
          formatYLabel={tick}
          yAxisTextStyle={styles.axis}
          yAxisLabelContainerStyle={styles.tick}
          xAxisLabelTextStyle={styles.axis}
          xAxisColor={colors.outline}
          rulesType="solid"
          rulesColor={colors.hairline}
          disableScroll
          disablePress
        />
      )}
      {width > 0 && choice && (
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={({ nativeEvent }) =>
            choice.onChange(Math.floor(nativeEvent.locationX / slot))
          }
          style={[StyleSheet.absoluteFill, { left: axisWidth }]}
        >
          <View style={[styles.mark, { left: choice.index * slot, width: slot }]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: HEIGHT, overflow: 'hidden' },
  mark: {
    flex: 1,
    borderRadius: space.sm,
    backgroundColor: colors.ink,
    opacity: 0.07,
    pointerEvents: 'none',
  },
  tick: { justifyContent: 'flex-end', paddingRight: space.sm },
  axis: { ...typography.caption, color: colors.muted },
});
