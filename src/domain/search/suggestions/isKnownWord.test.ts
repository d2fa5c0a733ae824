import { isKnownWord } from './isKnownWord';

describe('isKnownWord', () => {
  it.each([
    'bicykel',
    'Kočíka',
    'telku',
    'Samsung',
    'veľká',
    'pre',
    '128',
    'iphone13',
  ])('knows "%s"', word => {
    expect(isKnownWord(word)).toBe(true);
  });

  it.each(['bicy', 'chladn', 'bicikel', 'constructor'])(
    'does not know "%s"',
    word => {
      expect(isKnownWord(word)).toBe(false);
    },
  );
});
