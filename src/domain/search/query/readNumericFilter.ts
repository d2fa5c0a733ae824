import { LIMITS } from '../../models/limits';
import { convertToCents } from '../../wording/parseDecimal';
import { isModelEndingInE, type Amount } from '../../wording/readAmount';
import { getTokenText, type Match, type Token } from '../../wording/tokenize';
import { IGNORED, type Meaning, type QueryFilters } from './meaning';
import {
  isInYearRange,
  readQuantity,
  type Qualifier,
  type Quantity,
} from './readQuantity';

/** A longer distance is a vehicle's mileage. */
const MAX_RADIUS_KM = 500;

/** Goods that are named by a range: a lens "70-200", socks "35-40". */
const WORDS_BEFORE_NAMED_RANGES = new Set(
  'objektiv objektivy lens sigma tamron nikkor canon nikon ef rf fe ponozky pancuchy body dupacky'.split(
    ' ',
  ),
);

const hasQualifier = (
  quantity: Quantity,
  ...qualifiers: Qualifier[]
): boolean =>
  qualifiers.some(qualifier => quantity.qualifiers.includes(qualifier));

const isBounded = (quantity: Quantity): boolean =>
  hasQualifier(quantity, 'min', 'max', 'between');

const convertToPriceCents = (euros: number): number =>
  Math.min(convertToCents(euros), LIMITS.maxPriceCents);

/** "do 2015" is a year; "do 2000" and "do 1999" are prices. */
const isYear = (quantity: Quantity): boolean => {
  const { first, second } = quantity;
  if (second) {
    return isInYearRange(first) && isInYearRange(second);
  }
  const priceEndings = hasQualifier(quantity, 'min') ? [0] : [0, 50, 90, 99];
  return isInYearRange(first) && !priceEndings.includes(first.value % 100);
};

const isRoundPrice = ({ value, multiplier }: Amount): boolean =>
  multiplier > 1 || value % 5 === 0 || value % 100 === 99;

/** Tells "100-300" from sizes ("38-39") and models ("18-55"). */
const isBareRangePrice = (
  tokens: Token[],
  quantity: Quantity,
  second: Amount,
): boolean => {
  const { first, amountIndex } = quantity;
  const isNamedRange = tokens
    .slice(0, amountIndex)
    .some(token => WORDS_BEFORE_NAMED_RANGES.has(token.text));
  const isFollowedByCeiling =
    ['do', 'max', 'under'].includes(getTokenText(tokens, quantity.endIndex)) &&
    readQuantity(tokens, quantity.endIndex)?.first.unit === 'euro';
  return (
    !isNamedRange &&
    !isFollowedByCeiling &&
    isRoundPrice(second) &&
    (isRoundPrice(first) || second.multiplier > 1)
  );
};

const isPrice = (tokens: Token[], quantity: Quantity): boolean => {
  const { first, second, qualifiers, amountIndex } = quantity;
  if (second) {
    return (
      qualifiers.length > 0 ||
      (second.unit ?? first.unit) === 'euro' ||
      isBareRangePrice(tokens, quantity, second)
    );
  }
  if (qualifiers.length === 0) {
    return (
      first.unit === 'euro' && !isModelEndingInE(tokens, amountIndex, first)
    );
  }
  // "do dvoch kočíkov" counts things.
  const isCountWord = tokens[amountIndex]?.kind === 'word' && first.value < 10;
  return first.unit === 'euro' || !isCountWord;
};

const getPriceFilters = (quantity: Quantity): QueryFilters => {
  const { first, second } = quantity;
  if (!second) {
    const cents = convertToPriceCents(first.value);
    return hasQualifier(quantity, 'min')
      ? { minPriceCents: cents }
      : { maxPriceCents: cents };
  }
  // "od 5 do 8 tisíc" shares the multiplier; "od 500 do 2 tisíc" does not.
  const sharesMultiplier =
    first.unit === null && first.value * second.multiplier <= second.value;
  const firstValue = sharesMultiplier
    ? first.value * second.multiplier
    : first.value;
  return {
    minPriceCents: convertToPriceCents(Math.min(firstValue, second.value)),
    maxPriceCents: convertToPriceCents(Math.max(firstValue, second.value)),
  };
};

const isRadius = (quantity: Quantity): boolean => {
  const { unit, value } = quantity.second ?? quantity.first;
  return (
    unit === 'kilometer' &&
    value > 0 &&
    value <= MAX_RADIUS_KM &&
    !hasQualifier(quantity, 'min', 'measure')
  );
};

/** An exact measure stays in the text; a bound on one can't be searched for. */
const interpretMeasure = (quantity: Quantity): Match<Meaning> => {
  const { unit, unitIndex } = quantity.second ?? quantity.first;
  const isExact =
    !isBounded(quantity) &&
    (quantity.second === null || unit === 'specification');
  if (isExact) {
    return { value: 'text', endIndex: quantity.endIndex };
  }
  return {
    value: IGNORED,
    endIndex: unit === 'adjective' ? unitIndex : quantity.endIndex,
  };
};

const isMeasure = (quantity: Quantity): boolean => {
  const unit = quantity.second?.unit ?? quantity.first.unit;
  if (unit !== null) {
    return unit !== 'euro';
  }
  return (
    hasQualifier(quantity, 'year', 'measure') ||
    (isYear(quantity) && !hasQualifier(quantity, 'price'))
  );
};

/** Reads a price, a radius, or a measure that must not be taken for either. */
export const readNumericFilter = (
  tokens: Token[],
  index: number,
): Match<Meaning> | null => {
  const quantity = readQuantity(tokens, index);
  if (!quantity) {
    return null;
  }
  const { first, second, endIndex } = quantity;
  if (isRadius(quantity)) {
    return {
      value: { radiusKm: Math.ceil((second ?? first).value) },
      endIndex,
    };
  }
  if (isMeasure(quantity)) {
    return interpretMeasure(quantity);
  }
  return isPrice(tokens, quantity)
    ? { value: getPriceFilters(quantity), endIndex }
    : null;
};
