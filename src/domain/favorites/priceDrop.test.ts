import { getPriceDropCents } from './priceDrop';

test.each([
  [25000, 19950, 5050],
  [25000, 25000, 0],
  [25000, 30000, 0],
  [25000, null, 25000],
  [null, 1000, 0],
  [null, null, 0],
])('from %s to %s cents is a drop of %s', (saved, current, expected) => {
  expect(getPriceDropCents(saved, current)).toBe(expected);
});
