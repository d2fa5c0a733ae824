import { truncateText } from './truncateText';

it('keeps a text of exactly maxLength', () => {
  expect(truncateText('Dobrý stav', 10)).toBe('Dobrý stav');
});

it('truncates after the last complete sentence', () => {
  expect(truncateText('Dobrý stav. Váži 12.5 kg bez pedálov.', 20)).toBe(
    'Dobrý stav.',
  );
});

it('truncates a single long sentence with an ellipsis', () => {
  expect(truncateText('abcdefghij', 5)).toBe('abcd…');
});

it('does not split a surrogate pair', () => {
  expect(truncateText('🚲🚲🚲', 4)).toBe('🚲…');
});
