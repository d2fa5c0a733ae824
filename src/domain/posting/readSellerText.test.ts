import fc from 'fast-check';

import { readCases } from '../../../test/support/readCases';
import {
  queryArbitrary,
  splitFoldedWords,
} from '../../../test/support/wording';
import { readSellerText, type SellerTextFields } from './readSellerText';

interface SellerTextCase extends Omit<SellerTextFields, 'title'> {
  text: string;
  titleHas: string[];
}

describe.each(['seller-texts.jsonl', 'seller-texts-extended.jsonl'])(
  '%s',
  fileName => {
    test.each(readCases<SellerTextCase>(fileName))(
      '$text',
      ({ text, titleHas, condition, ...expected }) => {
        const fields = readSellerText(text);

        expect(fields).toMatchObject(expected);
        // A text that states no condition may be read as used.
        expect([condition, condition ?? 'used']).toContain(fields.condition);
        expect(splitFoldedWords(fields.title ?? '')).toEqual(
          expect.arrayContaining(titleHas),
        );
      },
    );
  },
);

describe('readSellerText', () => {
  test.each([
    ['a greeting', 'Dobrý deň, predám lyže Atomic', 'Lyže Atomic'],
    ['a reason', 'Kvôli sťahovaniu predám gauč', 'Gauč'],
    ['a price', 'predam iPhone 12 za 250e', 'iPhone 12'],
    ['a phone number', 'Predám gauč 0905 123 456', 'Gauč'],
    ['an international phone number', 'Predám gauč +421905123456', 'Gauč'],
    ['a town', 'Predám garáž v Nitre', 'Garáž'],
    ['a trailing condition', 'kočík Cybex ako nový 180 €', 'Kočík Cybex'],
  ])('leaves %s out of the title', (_description, text, expected) => {
    expect(readSellerText(text).title).toBe(expected);
  });

  test.each([
    ['koženú trojsedačku', 'Kožená trojsedačka'],
    ['zimnú bundu Zara', 'Zimná bunda Zara'],
    ['staršiu skriňu', 'Staršia skriňa'],
    ['detskú posteľ', 'Detská posteľ'],
    ['detsku postel', 'Detska postel'],
    ['stojacu lampu', 'Stojaca lampa'],
    ['psiu búdu', 'Psia búda'],
    ['starú almaru', 'Stará almara'],
    ['PRÁČKU BOSCH', 'PRÁČKA BOSCH'],
    ['úplne novú práčku a sušičku', 'Úplne nová práčka a sušička'],
    ['zakrslého králika', 'Zakrslý králik'],
    ['psa', 'Pes'],
  ])('puts "%s" in the nominative', (phrase, expected) => {
    expect(readSellerText(`Predám ${phrase}`).title).toBe(expected);
  });

  test.each([
    ['a genitive', 'umývačku riadu', 'Umývačka riadu'],
    ['a word after a preposition', 'prilbu na motorku', 'Prilba na motorku'],
    ['an indeclinable word', 'aku vŕtačku', 'Aku vŕtačka'],
    ['a brand that ends in "u"', 'dodávku Isuzu', 'Dodávka Isuzu'],
    ['a declined brand and its adjective', 'bielu Fabiu', 'Bielu Fabiu'],
    ['an unknown word', 'tiramisu', 'Tiramisu'],
    ['a plural', 'mačiatka', 'Mačiatka'],
  ])('keeps %s as typed in the title', (_description, phrase, expected) => {
    expect(readSellerText(`Predám ${phrase}`).title).toBe(expected);
  });

  test.each([
    [
      'Kúpil som za 500, používal pol roka, chcem 350. Notebook Lenovo IdeaPad 5.',
      'Notebook Lenovo IdeaPad 5',
    ],
    ['Minulý rok som kúpil gitaru Yamaha za 300, chcem 200', 'Gitara Yamaha'],
    ['Kúpili sme novú sedačku, preto predávame starý gauč', 'Starý gauč'],
    ['Sťahujeme sa do domu. Komoda Malm 40 €', 'Komoda Malm'],
    ['Top stav, bicykel Author, 100 €', 'Bicykel Author'],
  ])('takes the title of %j from the goods', (text, expected) => {
    expect(readSellerText(text).title).toBe(expected);
  });

  test('leaves the title empty when no clause names the goods', () => {
    expect(readSellerText('Kúpil som za 500, chcem 350.').title).toBeNull();
  });

  test('cuts a long title between words', () => {
    const { title } = readSellerText(`Gauč${' rozkladací'.repeat(20)}`);

    expect(title).toBe(`Gauč${' rozkladací'.repeat(6)}`);
  });

  test.each(['', 'Predám', 'Dobrý deň,', '🙂'])(
    'fills no field from %j',
    text => {
      expect(readSellerText(text)).toEqual({
        title: null,
        category: null,
        condition: null,
        priceCents: null,
        isGiveaway: false,
        town: null,
      });
    },
  );

  test('leaves a price above the limit empty', () => {
    expect(readSellerText('Hrad, 10 000 000 €').priceCents).toBeNull();
  });

  test('never throws', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), fc.string(), queryArbitrary),
        text => {
          expect(() => readSellerText(text)).not.toThrow();
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});
