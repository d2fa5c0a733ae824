import { getPreviewText, isInputIncomplete } from './incompleteInput';

describe('isInputIncomplete', () => {
  test.each([
    'b',
    'bicy',
    'bicyke',
    'horský bic',
    'horský bici',
    'bicykel stoličk',
    'bicykel d',
    'bicykel do 3',
    'auto do 1 ',
    'lampa do 49,',
    'xqzw',
  ])('%j is incomplete', raw => {
    expect(isInputIncomplete(raw)).toBe(true);
  });

  test.each(['bicykel', 'xqzw ', 'bicykel do 30 eur', 'bicykel pri ziline'])(
    '%j is complete',
    raw => {
      expect(isInputIncomplete(raw)).toBe(false);
    },
  );

  test.each(['chladnička', 'televízor', 'kolobežka', 'notebook', 'práčka'])(
    'every prefix of %j is incomplete',
    word => {
      const prefixes = [...word]
        .map((_, index) => word.slice(0, index))
        .slice(2);

      expect(prefixes.filter(prefix => !isInputIncomplete(prefix))).toEqual([]);
    },
  );
});

describe('getPreviewText', () => {
  test('completes the last word', () => {
    expect(getPreviewText('do 300 eur horsky bic')).toBe('horský bicykel');
  });

  test('omits a last word without a completion', () => {
    expect(getPreviewText('bicykel xqzw')).toBe('bicykel');
  });

  test.each(['xqzw', 'bicykel do 3'])('has no preview for %j', raw => {
    expect(getPreviewText(raw)).toBeNull();
  });
});
