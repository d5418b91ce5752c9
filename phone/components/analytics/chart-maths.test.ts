import { expect, test } from 'vitest';
import { axisFor, inRuns } from './chart-maths';

test.each([1, 7, 31, 32, 365, 1827])('%i days fit 31 bars and none is lost', (length) => {
  const days = Array.from({ length }, (_, index) => index);
  expect(inRuns(days).length).toBeLessThanOrEqual(31);
  expect(inRuns(days).flat()).toEqual(days);
});

test.each([
  [[0, 0], { step: 1, above: 1, below: 0 }],
  [[3], { step: 1, above: 3, below: 0 }],
  [[35.5, 1280], { step: 500, above: 3, below: 0 }],
  [[-250, 500], { step: 200, above: 3, below: 2 }],
])('the axis for %j holds every value', (values, axis) => {
  expect(axisFor(values)).toEqual(axis);
});
