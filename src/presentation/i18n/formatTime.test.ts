import { formatAge } from './formatTime';

const NOW = new Date(2027, 0, 20, 12, 0).getTime();

it.each([
  [new Date(2027, 0, 20, 12, 5), 'práve teraz'],
  [new Date(2027, 0, 20, 11, 55), 'pred 5 min'],
  [new Date(2027, 0, 20, 10, 0), 'pred 2 h'],
  [new Date(2027, 0, 19, 8, 0), 'včera'],
  [new Date(2027, 0, 17, 8, 0), 'pred 3 dňami'],
  [new Date(2027, 0, 2, 8, 0), '2. 1. 2027'],
])('formats %s as "%s"', (date, expected) => {
  expect(formatAge(date.getTime(), NOW)).toBe(expected);
});
