import { getMonth, getMonthEnd, shiftMonth } from './months';

it.each([
  ['2027-01-31T22:59:59Z', '2027-01'],
  ['2027-01-31T23:00:00Z', '2027-02'],
  ['2027-06-30T21:59:59Z', '2027-06'],
  ['2027-06-30T22:00:00Z', '2027-07'],
  ['2027-12-31T23:00:00Z', '2028-01'],
])('assigns %s to the Slovak month %s', (time, expectedMonth) => {
  expect(getMonth(Date.parse(time))).toBe(expectedMonth);
});

it.each([
  ['2027-01', '2027-01-31T23:00:00Z'],
  ['2028-02', '2028-02-29T23:00:00Z'],
  // The clocks change on the last day of these two months.
  ['2024-03', '2024-03-31T22:00:00Z'],
  ['2027-10', '2027-10-31T23:00:00Z'],
  ['2027-12', '2027-12-31T23:00:00Z'],
])('ends %s at %s', (month, expectedTime) => {
  expect(getMonthEnd(month)).toBe(Date.parse(expectedTime));
});

it.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -2, '2026-11'],
])('shifts %s by %i to %s', (month, monthOffset, expectedMonth) => {
  expect(shiftMonth(month, monthOffset)).toBe(expectedMonth);
});
