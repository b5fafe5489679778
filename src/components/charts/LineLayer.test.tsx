import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { chartSizes } from '../../constants/chart';
import { tones } from '../../constants/theme';
import { getValueAxis } from '../../domain/statistics/axis';
import { LineLayer } from './LineLayer';
import { createPlot } from './plot';

const range = { from: '2027-01-07', to: '2027-01-10' };
const axis = getValueAxis([52, 53], 0.5);
const plot = createPlot({ kind: 'line', range, axis, series: [] }, 316, 1);

function createLayer(weights: Record<string, number>) {
  const values = Object.entries(weights).map(([date, value]) => ({ date, value }));
  const series = [{ mark: 'dot', color: tones.vital.color, values }] as const;
  return <LineLayer plot={plot} axis={axis} series={series} />;
}

/** Returns the vertices of the line that the chart library drew. */
function listVertices() {
  const line = screen
    .UNSAFE_getAllByType(Path)
    .find((path) => path.props.strokeWidth === chartSizes.lineWidth);
  return [...`${line?.props.d}`.matchAll(/[ML](\S+) (\S+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

beforeEach(() => jest.useFakeTimers());

test('the line has a vertex on each recorded day and ends at the last one', () => {
  render(createLayer({ '2027-01-07': 52, '2027-01-09': 52.4 }));

  expect(listVertices().map(({ x }) => x)).toEqual(['2027-01-07', '2027-01-09'].map(plot.getX));
});

test('the line has the vertical scale of the plot', () => {
  render(createLayer({ '2027-01-07': 52, '2027-01-09': 52.4 }));

  const [first = NaN, second = NaN] = listVertices().map(({ y }) => y);
  expect(second - first).toBeCloseTo(plot.getY(52.4) - plot.getY(52));
});

test('the line is drawn again when a value is added', () => {
  render(createLayer({ '2027-01-07': 52, '2027-01-09': 52.4 }));

  screen.rerender(createLayer({ '2027-01-07': 52, '2027-01-09': 52.4, '2027-01-10': 52.2 }));

  expect(listVertices()).toHaveLength(3);
});

test('a single value has a mark', () => {
  render(createLayer({ '2027-01-10': 52.4 }));

  expect(screen.getByTestId('point-marks').props.d.match(/M/g)).toHaveLength(1);
});
