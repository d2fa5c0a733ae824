import { rewordQuery } from './rewordQuery';
import { createQuery, resolveQuery } from './searchQuery';

const buildInterpretation = (overrides = {}) => ({
  text: 'posteľ',
  category: null,
  condition: null,
  minPriceCents: null,
  maxPriceCents: null,
  town: null,
  ...overrides,
});

const resolveRewording = (query, overrides) =>
  resolveQuery({
    ...query,
    raw: rewordQuery(query, buildInterpretation(overrides)),
  });

test('takes the text and fills an empty filter', () => {
  expect(
    resolveRewording(createQuery('niečo na spanie'), { category: 'furniture' }),
  ).toMatchObject({ text: 'posteľ', category: 'furniture' });
});

test('gives a filled town a radius of 25 km', () => {
  expect(
    resolveRewording(createQuery('niečo na spanie'), {
      town: 'Banská Bystrica',
    }),
  ).toMatchObject({ town: { name: 'Banská Bystrica' }, radiusKm: 25 });
});

test('does not move a selected radius to another town', () => {
  const query = createQuery('niečo na spanie', { radiusKm: 10 });

  expect(resolveRewording(query, { town: 'Nitra' }).town).toBeNull();
});

describe.each([
  ['typed', createQuery('niečo na spanie do 200')],
  ['selected', createQuery('niečo na spanie', { maxPriceCents: 20000 })],
])('a %s price ceiling', (_, query) => {
  test.each([
    { maxPriceCents: 90000 },
    { text: 'posteľ do 900 eur' },
    { text: 'posteľ“ do 900 eur „' },
  ])('is kept against %j', overrides => {
    expect(resolveRewording(query, overrides).maxPriceCents).toBe(20000);
  });
});

test.each(['posteľ', '', '🛏️'])('returns null for the text %j', text => {
  expect(
    rewordQuery(createQuery('posteľ do 200'), buildInterpretation({ text })),
  ).toBeNull();
});
