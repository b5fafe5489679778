import type { Chart } from './chart';
import { createPlot, findNearestDate } from './plot';
import { stackBars } from './stackBars';

const CHART_WIDTH = 316;
const chart: Chart = {
  kind: 'line',
  range: { from: '2026-10-13', to: '2027-01-10' },
  axis: { min: 0, max: 10, ticks: [0, 5, 10] },
  series: [],
};
const plot = createPlot(chart, CHART_WIDTH, 1);

test('90 days fit the width', () => {
  expect(plot.getX('2026-10-13')).toBeGreaterThan(plot.left);
  expect(plot.getX('2027-01-10')).toBeLessThan(CHART_WIDTH);
});

test('the distance between two days is proportional to the time between them', () => {
  const oneDay = plot.getX('2026-12-02') - plot.getX('2026-12-01');

  expect(plot.getX('2026-12-11') - plot.getX('2026-12-01')).toBeCloseTo(10 * oneDay);
});

test('the ends of the value axis are the edges of the plot', () => {
  expect([plot.getY(0), plot.getY(10)]).toEqual([plot.bottom, plot.top]);
});

test('every label has a decimal when one tick needs it', () => {
  const axis = { min: 36, max: 37, ticks: [36, 36.5, 37] };

  const { valueTicks } = createPlot({ ...chart, axis }, CHART_WIDTH, 1);

  expect(valueTicks.map(({ label }) => label)).toEqual(['36.0', '36.5', '37.0']);
});

test.each(['2027-01-04', '2026-12-12', '2026-10-13'])(
  'date labels from %s do not overlap on a small phone with large text',
  (from) => {
    const small = createPlot({ ...chart, range: { from, to: '2027-01-10' } }, 246, 1.15);

    const [first = NaN, second = NaN] = small.dateTicks.map(small.getX);

    expect(second - first).toBeGreaterThanOrEqual(small.dateLabelWidth);
  },
);

test('a touch on an unrecorded day finds the nearest recorded day', () => {
  const dates = ['2026-11-01', '2026-12-20', '2027-01-10'];

  expect(findNearestDate(plot, dates, plot.getX('2026-12-01'))).toBe('2026-12-20');
});

test("a bar stands on the same day's bar of the series before it", () => {
  const date = '2027-01-10';

  const [, upper] = stackBars(plot, [
    { mark: 'solid', color: 'blue', values: [{ date, value: 5 }] },
    { mark: 'outlined', color: 'blue', values: [{ date, value: 5 }] },
  ]);

  expect(upper?.boxes).toMatchObject([{ y: plot.top, height: (plot.bottom - plot.top) / 2 }]);
});
