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
