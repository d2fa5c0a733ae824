import { formatCondition, formatPrice, formatStatus } from './formatListing';

it.each([
  [null, 'Zadarmo'],
  [1, '0,01 €'],
  [2550, '25,50 €'],
  [150000, '1 500 €'],
  [999999900, '9 999 999 €'],
])('formats %s cents as %s', (cents, expected) => {
  expect(formatPrice(cents).replaceAll('\u00a0', ' ')).toBe(expected);
});

it('ends a giveaway as given away', () => {
  expect(formatStatus({ status: 'sold', isGiveaway: true })).toBe('Darované');
});

it('words the condition of real estate its own way', () => {
  expect(formatCondition('new', 'realEstate')).toBe('Novostavba');
});
