import { suggestCompletions } from './suggestCompletions';

describe('suggestCompletions', () => {
  it.each([
    ['bic', 'bicykel'],
    ['KOC', 'kočík'],
    ['iph', 'iPhone'],
    ['lacna chlad', 'lacna chladnička'],
    ['horsky bi', 'horský bicykel'],
    ['do 50 € stoli', 'do 50 € stolička'],
    ['pracka', 'práčka'],
    ['sed', 'sedačka'],
    ['ikea kom', 'ikea komoda'],
    ['dreveny sto', 'dreveny stôl'],
    ['drevena sto', 'drevena stolička'],
    ['cierny iph', 'cierny iPhone'],
  ])('completes "%s" to "%s" first', (rawQuery, expected) => {
    expect(suggestCompletions(rawQuery, 1)).toEqual([expected]);
  });

  it('orders completions by how common the goods are', () => {
    expect(suggestCompletions('tel', 2)).toEqual(['televízor', 'telefón']);
  });

  it('omits a synonym of an earlier completion', () => {
    expect(suggestCompletions('tel', 20)).not.toContain('telka');
  });

  it('omits the query itself', () => {
    expect(suggestCompletions('Auto', 20)).not.toContain('auto');
  });

  it.each([
    '',
    '  ',
    'b',
    'xqz',
    '🚲',
    'bicykel ',
    'bicykel do',
    'bicykel do 3',
    'iphone 13 pro',
    'gauč v ni',
    'horsky bici',
    'kocik ako nov',
    'iphone 13 mi',
    'kocik bung',
  ])('returns nothing for "%s"', rawQuery => {
    expect(suggestCompletions(rawQuery, 5)).toEqual([]);
  });
});
