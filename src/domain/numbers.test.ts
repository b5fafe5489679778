import { formatDecimal } from './numbers';

test.each([
  [0.7 * 1.5, 1, '1.1'],
  [1.005, 2, '1.01'],
  [132.5, 0, '133'],
  [1.04, 1, '1.0'],
])('formatDecimal rounds %p half up to %p decimals', (value, decimalCount, expected) => {
  expect(formatDecimal(value, decimalCount)).toBe(expected);
});
