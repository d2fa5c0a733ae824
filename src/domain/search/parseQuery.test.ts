import fc from 'fast-check';

import { readCases } from '../../../test/support/readCases';
import {
  queryArbitrary,
  splitFoldedWords,
} from '../../../test/support/wording';
import { LIMITS } from '../models/limits';
import type { ParsedQuery } from '../models/search';
import { getBundledTowns } from '../places/bundledTowns';
import { EMPTY_QUERY, parseQuery } from './parseQuery';

interface QueryCase extends Omit<ParsedQuery, 'text'> {
  query: string;
  kind: string;
  keep: string[];
  drop: string[];
}

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };

describe.each(['queries.jsonl', 'queries-extended.jsonl'])('%s', fileName => {
  test.each(readCases<QueryCase>(fileName))('$kind: $query', queryCase => {
    const { text, ...filters } = parseQuery(queryCase.query);

    const words = splitFoldedWords(text);
    expect(queryCase).toMatchObject(filters);
    expect(words).toEqual(expect.arrayContaining(queryCase.keep));
    expect(words.filter(word => queryCase.drop.includes(word))).toEqual([]);
  });
});

describe('parseQuery', () => {
  test.each([
    ['Horský  Bicykel, do 300 €', 'Horský Bicykel'],
    ['procesor i5-12400', 'procesor i5-12400'],
    ['tv 55" do 300', 'tv 55"'],
    ['Galaxy S23+ v Nitre', 'Galaxy S23+'],
  ])('keeps the remaining words of %j as typed', (raw, expected) => {
    expect(parseQuery(raw).text).toBe(expected);
  });

  test.each(['', ' \n ', '🚲🚲', '?!'])('reads %j as the empty query', raw => {
    expect(parseQuery(raw)).toEqual(EMPTY_QUERY);
  });

  test('reads combining accents', () => {
    expect(parseQuery('nový kočík v Šali'.normalize('NFD'))).toMatchObject({
      condition: 'new',
      town: 'Šaľa',
    });
  });

  test('reads no filter between Slovak quotation marks', () => {
    expect(parseQuery('kniha „Nová Baňa“')).toEqual({
      ...EMPTY_QUERY,
      text: 'kniha Nová Baňa',
    });
  });

  test('caps a ceiling at the highest allowed price', () => {
    expect(parseQuery('dom do 99999999999').maxPriceCents).toBe(
      LIMITS.maxPriceCents,
    );
  });

  test('keeps a ceiling that comes after the length limit', () => {
    const raw = `${'bicykel '.repeat(LIMITS.queryMaxLength)}do 300`;

    expect(parseQuery(raw).maxPriceCents).toBe(30000);
  });

  test('reads the name of every bundled town', () => {
    const unreadNames = getBundledTowns()
      .map(town => town.name)
      .filter(name => {
        const { text, town } = parseQuery(`bicykel okolie ${name}`);
        return town !== name || text !== 'bicykel';
      });

    expect(unreadNames).toEqual([]);
  });

  test('never throws', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), fc.string(), queryArbitrary),
        raw => {
          expect(() => parseQuery(raw)).not.toThrow();
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('never returns a minimum above the maximum', () => {
    fc.assert(
      fc.property(queryArbitrary, raw => {
        const { minPriceCents, maxPriceCents } = parseQuery(raw);

        expect(minPriceCents ?? 0).toBeLessThanOrEqual(
          maxPriceCents ?? LIMITS.maxPriceCents,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
