import { suggestCorrection } from './suggestCorrection';

describe('suggestCorrection', () => {
  it.each([
    ['an inserted letter', 'notebookk', 'notebook'],
    ['a missing letter', 'chladnika', 'chladnička'],
    ['a replaced letter', 'bicikel', 'bicykel'],
    ['swapped letters', 'ipohne 13', 'iPhone 13'],
    ['an inflected word', 'nosič biciklov', 'nosič bicyklov'],
    ['a form that the vocabulary does not spell', 'rám bicikla', 'rám bicykla'],
    ['a word with combining accents', 'vysávqč'.normalize('NFD'), 'vysávač'],
    ['several words', 'samsnug telefn', 'Samsung telefón'],
  ])('corrects %s', (_, rawQuery, expected) => {
    expect(suggestCorrection(rawQuery)).toBe(expected);
  });

  it('keeps the rest of the query as typed', () => {
    expect(suggestCorrection('Horsky bicikel do 300e, pri ziline')).toBe(
      'Horsky bicykel do 300e, pri ziline',
    );
  });

  it.each([
    ['known words', 'velka skrina'],
    ['comparatives', 'rám s dlhším a vyšším sedlom, s kratšou vidlicou'],
    ['a model number', 'lenovo t480'],
    ['a very short word', 'bmx bnw'],
    ['a town', 'stôl v Martine'],
    ['a price', 'mobil do stovky'],
    ['two slips', 'bicikal'],
    ['an empty query', ''],
  ])('returns null for %s', (_, rawQuery) => {
    expect(suggestCorrection(rawQuery)).toBeNull();
  });
});
