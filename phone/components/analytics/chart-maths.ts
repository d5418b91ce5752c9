const MOST_BARS = 31;
const GRID_LINES = 4;

/** Splits days into runs of equal length (the last may be shorter), few enough to draw. */
export function inRuns<Item>(days: readonly Item[]): Item[][] {
  const length = Math.max(1, Math.ceil(days.length / MOST_BARS));
  return Array.from({ length: Math.ceil(days.length / length) }, (_, index) =>
    days.slice(index * length, (index + 1) * length),
  );
}

/** A round, whole step, and how many of them reach the values above and below zero. */
export function axisFor(values: readonly number[]) {
  const highest = Math.max(0, ...values);
  const lowest = Math.min(0, ...values);
  const rough = Math.max(1, (highest - lowest) / GRID_LINES);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((round) => round * power >= rough) ?? 10);
  return {
    step,
    above: Math.max(1, Math.ceil(highest / step)),
    below: Math.ceil(Math.abs(lowest) / step),
  };
}
