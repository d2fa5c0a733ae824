import { claimsInspection } from '../../../src/domain/assistant/claimsInspection';
import { ASSISTANT_TEXTS } from './assistantTexts';
import { writeAssistantAnswer } from './scriptedAssistant';

const similarListings = {
  count: 4,
  minPriceEur: 99.5,
  medianPriceEur: 250,
  maxPriceEur: 1500,
};

const getAnswer = (question, overrides = {}) =>
  writeAssistantAnswer({
    question,
    history: [],
    language: 'sk',
    pinnedListing: null,
    isPinnedListingUnavailable: false,
    similarListings: null,
    ...overrides,
  });

it('quotes the prices of similar listings', () => {
  const answer = getAnswer('Koľko stojí bicykel?', { similarListings });
  expect(answer.replace(/\s/g, ' ')).toBe(
    'Podľa 4 podobných inzerátov sa cena pohybuje od 99,50 € do 1 500 €, typicky okolo 250 €.',
  );
});

it.each([
  [100, 'low'],
  [260, 'typical'],
  [400, 'high'],
])('rates a pinned price of %i EUR as %s', (priceEur, priceLevel) => {
  const pinnedListing = { category: 'sport', priceEur };
  expect(
    getAnswer('Je to dobrá cena?', { similarListings, pinnedListing }),
  ).toContain(ASSISTANT_TEXTS.sk.priceLevels[priceLevel]);
});

it('suggests no price without similar listings', () => {
  expect(getAnswer('Koľko stojí bicykel?')).toBe(ASSISTANT_TEXTS.sk.noPrices);
});

it('gives the checklist of the category in the requested language', () => {
  expect(
    getAnswer('What should I check on a used laptop?', { language: 'en' }),
  ).toBe(ASSISTANT_TEXTS.en.checklists.electronics);
});

it('has no text that the server would refuse', () => {
  expect(claimsInspection(JSON.stringify(ASSISTANT_TEXTS))).toBe(false);
});
