import { buildListing } from '../../../test/support/listingBuilders';
import { getSafetyCase } from './safetyCase';

test.each([
  ['Horský bicykel', 'sport', 'portable'],
  ['Rozkladací gauč', 'furniture', 'bulky'],
  ['KOZENA TROJSEDACKA', 'furniture', 'bulky'],
  ['Práčka Bosch', 'electronics', 'bulky'],
  ['Poťah na gauč', 'furniture', 'portable'],
  ['Stolná lampa', 'furniture', 'portable'],
  ['Tablet Lenovo', 'electronics', 'portable'],
  ['Škoda Fabia 1.2 TSI', 'autoMoto', 'vehicle'],
  ['Zimné pneumatiky 205/55', 'autoMoto', 'portable'],
  ['Gola sada do auta', 'autoMoto', 'portable'],
  ['Klietka pre papagája', 'animals', 'portable'],
  ['2-izbový byt', 'realEstate', 'realEstate'],
])('"%s" in %s is the case %s', (title, category, expected) => {
  expect(getSafetyCase(buildListing({ title, category }))).toBe(expected);
});

test('a free sofa gets the giveaway advice', () => {
  const sofa = buildListing({ title: 'Gauč za odvoz', isGiveaway: true });

  expect(getSafetyCase(sofa)).toBe('giveaway');
});

test('a free animal gets the animal advice', () => {
  const kittens = buildListing({
    title: 'Darujem mačiatka do dobrých rúk',
    category: 'animals',
    condition: null,
    isGiveaway: true,
  });

  expect(getSafetyCase(kittens)).toBe('animal');
});
