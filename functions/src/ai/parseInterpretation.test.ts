import { parseInterpretation } from './parseInterpretation';

const TEXT_ONLY = {
  text: 'kreslo',
  category: null,
  condition: null,
  minPriceCents: null,
  maxPriceCents: null,
  town: null,
};

const parseFields = fields =>
  parseInterpretation(JSON.stringify({ text: 'kreslo', ...fields }));

it('keeps a known category and condition', () => {
  const fields = { category: 'furniture', condition: 'likeNew' };
  expect(parseFields(fields)).toEqual({ ...TEXT_ONLY, ...fields });
});

it('converts euros to cents', () => {
  expect(parseFields({ minPriceEur: 19.99, maxPriceEur: 300 })).toMatchObject({
    minPriceCents: 1999,
    maxPriceCents: 30000,
  });
});

it('returns the official name of a bundled town', () => {
  expect(parseFields({ town: 'zilina' }).town).toBe('Žilina');
});

it('reads an object inside a code fence', () => {
  expect(parseInterpretation('```json\n{"text": "kreslo"}\n```')).toEqual(
    TEXT_ONLY,
  );
});

it.each([
  { category: 'weapons' },
  { condition: 7 },
  { maxPriceEur: 0 },
  { minPriceEur: -5 },
  { maxPriceEur: 10_000_000 },
  { maxPriceEur: 'cheap' },
  { minPriceEur: 50, maxPriceEur: 10 },
  { town: 'Atlantis' },
  { town: '' },
  { freeOnly: true },
])('drops the invalid filter %j', fields => {
  expect(parseFields(fields)).toEqual(TEXT_ONLY);
});

it.each([
  ['prose', 'I cannot help with that.'],
  ['malformed JSON', '{text: kreslo}'],
  ['an object without text', '{"error": "unknown"}'],
  ['oversized text', JSON.stringify({ text: 'x'.repeat(201) })],
])('throws unavailable for %s', (_name, answer) => {
  expect(() => parseInterpretation(answer)).toThrow(
    expect.objectContaining({ code: 'unavailable' }),
  );
});
