import type { AssistantInput } from '../../../functions/src/ai/assistantInput';
import { findQuestionSubject } from '../../../src/domain/assistant/findQuestionSubject';
import { isPaymentQuestion } from '../../../src/domain/assistant/isPaymentQuestion';
import { normalizeWords } from '../../../src/domain/assistant/normalizeWords';
import { ASSISTANT_TEXTS, type PriceLevel } from './assistantTexts';

const PRICE_QUESTION =
  /\b(kolko|kolik|cen[aeuy]|drah|lacn|oplati|zlav|price|cost|worth|how much|deal)/;
const INSPECTION_QUESTION =
  /\b(s?kontrol|over|pozor|o?pytat|spytat|podvod|check|watch|look out|ask|scam)/;

/** A price within this fraction of the median is typical. */
const TYPICAL_PRICE_TOLERANCE = 0.2;

const getPriceLevel = (
  priceEur: number,
  medianPriceEur: number,
): PriceLevel => {
  const deviation = priceEur / medianPriceEur - 1;
  if (Math.abs(deviation) <= TYPICAL_PRICE_TOLERANCE) {
    return 'typical';
  }
  return deviation < 0 ? 'low' : 'high';
};

const writePriceAdvice = ({
  pinnedListing,
  similarListings,
  language,
}: AssistantInput): string => {
  const texts = ASSISTANT_TEXTS[language];
  if (pinnedListing?.isGiveaway) {
    return texts.giveaway;
  }
  if (!similarListings) {
    return texts.noPrices;
  }
  const prices = texts.formatPrices(similarListings);
  if (!pinnedListing?.priceEur) {
    return prices;
  }
  const priceLevel = getPriceLevel(
    pinnedListing.priceEur,
    similarListings.medianPriceEur,
  );
  return `${prices} ${texts.priceLevels[priceLevel]}`;
};

export const writeAssistantAnswer = (input: AssistantInput): string => {
  const { question, pinnedListing, similarListings } = input;
  const texts = ASSISTANT_TEXTS[input.language];
  const words = normalizeWords(question);
  const category = (pinnedListing ?? findQuestionSubject(question))?.category;
  const checklist = texts.checklists[category ?? 'general'];

  if (input.isPinnedListingUnavailable && !category) {
    return texts.unavailableListing;
  }
  if (PRICE_QUESTION.test(words) && (category || similarListings)) {
    return writePriceAdvice(input);
  }
  if (isPaymentQuestion(question)) {
    return texts.payment;
  }
  if (INSPECTION_QUESTION.test(words)) {
    return checklist;
  }
  return category
    ? `${writePriceAdvice(input)}\n\n${checklist}`
    : texts.introduction;
};
