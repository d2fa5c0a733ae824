import { readCases } from '../../../test/support/readCases';
import { detectCategory } from './detectCategory';

describe('detectCategory', () => {
  it.each(
    readCases<{ text: string; category: string | null }>('seller-texts.jsonl'),
  )('reads the seller text $text', ({ text, category }) => {
    expect(detectCategory(text)).toBe(category);
  });

  describe.each([
    [
      'goods in any form',
      [
        ['práčka', 'electronics'],
        ['AUTOSEDACKU', 'kids'],
        ['Mladé sliepky', 'animals'],
        ['3i byt Petržalka', 'realEstate'],
        ['valenda', 'furniture'],
        ['mountain bike', 'sport'],
      ],
    ],
    [
      'a brand alone',
      [
        ['Nike Air Force 1', 'fashion'],
        ['Hyundai i30', 'autoMoto'],
        ['JBL Charge 5', 'electronics'],
      ],
    ],
    [
      'the subject before its complement',
      [
        ['stolík pod TV', 'furniture'],
        ['Skrinka na topánky', 'furniture'],
        ['Garáž na auto', 'realEstate'],
        ['Byt s kuchynskou linkou', 'realEstate'],
      ],
    ],
    [
      'a qualifier',
      [
        ['detský bicykel', 'kids'],
        ['Lyžiarska bunda', 'sport'],
        ['Detská lyžiarska bunda', 'kids'],
        ['Moto bunda', 'autoMoto'],
      ],
    ],
    [
      'a purpose',
      [
        ['klietka pre papagája', 'animals'],
        ['Oblečenie pre psa', 'animals'],
        ['nosič bicyklov na auto', 'autoMoto'],
        ['Rádio do auta', 'autoMoto'],
        ['Kryt na iPhone 12', 'electronics'],
      ],
    ],
    [
      'a brand beside goods',
      [
        ['Kožené sedačky BMW E46', 'autoMoto'],
        ['Hodinky Garmin', 'electronics'],
        ['Lego Friends dom', 'kids'],
        ['Autorádio Pioneer', 'autoMoto'],
        ['Bicykel Peugeot', 'sport'],
      ],
    ],
    [
      'past a measure',
      [
        ['skúter Yamaha 125 ccm', 'autoMoto'],
        ['Stan pre 3 osoby Husky', 'sport'],
      ],
    ],
    [
      'past an introduction',
      [
        ['Mám doma starú skriňu', 'furniture'],
        ['Deti vyrástli, predám gauč', 'furniture'],
        ['Vypratávam byt, darujem práčku', 'electronics'],
        ['Dám do prenájmu garáž', 'realEstate'],
      ],
    ],
  ])('reads %s', (_, cases) => {
    it.each(cases)('"%s" is %s', (text, expected) => {
      expect(detectCategory(text)).toBe(expected);
    });
  });

  it.each([
    '',
    '🙂',
    'Rôzne veci',
    'Dvere do domu',
    'Izbové rastliny',
    'Kosačka Honda',
    'Kniha o psoch',
  ])('returns null for "%s"', text => {
    expect(detectCategory(text)).toBeNull();
  });
});
