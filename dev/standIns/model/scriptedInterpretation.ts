import { normalizeWords } from '../../../src/domain/assistant/normalizeWords';
import { parseQuery } from '../../../src/domain/search/parseQuery';

/** Purposes that people type instead of the name of the goods. */
const GOODS_BY_PURPOSE: [RegExp, string][] = [
  [/\b(sedenie|sediet|sit)\b/, 'sedačka'],
  [/\b(spanie|spat|sleep)\b/, 'posteľ'],
  [/\b(volanie|telefonovanie|calls?)\b/, 'mobil'],
  [/\b(fotenie|fotit|take photos)\b/, 'fotoaparát'],
  [/\b(pranie|prat|laundry)\b/, 'práčka'],
  [/\b(bicyklovanie|cyklovylety?|dvoch kolesach|two wheels)\b/, 'bicykel'],
  [/\b(kocikovanie|vozenie babatka|push a baby)\b/, 'kočík'],
];

export const writeInterpretation = (query: string): string => {
  const { text, category, condition, minPriceCents, maxPriceCents, town } =
    parseQuery(query);
  const words = normalizeWords(query);
  const goods = GOODS_BY_PURPOSE.find(([purpose]) => purpose.test(words))?.[1];
  return JSON.stringify({
    text: goods ?? text,
    category,
    condition,
    minPriceEur: minPriceCents && minPriceCents / 100,
    maxPriceEur: maxPriceCents && maxPriceCents / 100,
    town,
  });
};
