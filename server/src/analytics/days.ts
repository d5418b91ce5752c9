import type { DayRange } from '@carwash/core/api/analytics';
import { addDays, daysBetween, type Day } from '@carwash/core/shop-time';

export const sumOf = <F extends string>(rows: Record<NoInfer<F>, number>[], figure: F): number =>
  rows.reduce((soFar, row) => soFar + row[figure], 0);

/** Every day of the range, oldest first, with the sums of its rows. A day with none has zeros. */
export function everyDay<F extends string>(
  { from, to }: DayRange,
  figures: F[],
  rows: ({ date: Day } & Partial<Record<NoInfer<F>, number>>)[],
) {
  const zeros = () => Object.fromEntries(figures.map((figure) => [figure, 0])) as Record<F, number>;
  const days = new Map(
    Array.from({ length: daysBetween(from, to) + 1 }, (_, at) => [addDays(from, at), zeros()]),
  );
  for (const row of rows) {
    const sums = days.get(row.date);
    if (sums) for (const figure of figures) sums[figure] += row[figure] ?? 0;
  }
  return [...days].map(([date, sums]) => ({ date, ...sums }));
}
