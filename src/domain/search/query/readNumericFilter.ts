import { LIMITS } from '../../models/limits';
import { convertToCents } from '../../wording/parseDecimal';
import {
  hasAmbiguousGrouping,
  isModelEndingInE,
  type Amount,
} from '../../wording/readAmount';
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
  `objektiv objektivy lens sigma tamron nikkor canon nikon ef rf fe ponozky
  pancuchy body dupacky`.split(/\s+/),
);

/** "iPhone 11 Max 256" ends with its storage in gigabytes. */
const STORAGE_SIZES = [64, 128, 256, 512];
/** A narrower range is one of sizes: "40-45", "140-150". */
const MIN_PRICE_RANGE_RATIO = 1.15;

const MAX_CLOTHING_SIZE = 190;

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
  multiplier > 1 || value % 5 === 0 || value % 50 === 49;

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
  const isNarrow =
    second.value <= MAX_CLOTHING_SIZE &&
    second.value > first.value &&
    second.value < first.value * MIN_PRICE_RANGE_RATIO;
  const isFollowedByCeiling =
    ['do', 'max', 'under'].includes(getTokenText(tokens, quantity.endIndex)) &&
    readQuantity(tokens, quantity.endIndex)?.first.unit === 'euro';
  return (
    !isNamedRange &&
    !isNarrow &&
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
    return first.unit === 'euro';
  }
  // "do dvoch kočíkov" counts things.
  const isCountWord = tokens[amountIndex]?.kind === 'word' && first.value < 10;
  // A single digit after "Max" is a generation: "737 Max 8".
  const isModelSuffix =
    getTokenText(tokens, amountIndex - 1) === 'max' &&
    (STORAGE_SIZES.includes(first.value) ||
      (first.value < 10 && tokens[amountIndex - 2]?.kind === 'number'));
  return first.unit === 'euro' || !(isCountWord || isModelSuffix);
};

const getPriceFilters = (quantity: Quantity): QueryFilters => {
  const { first, second } = quantity;
  if (first.value === 0 && !second?.value) {
    return hasQualifier(quantity, 'min') ? IGNORED : { freeOnly: true };
  }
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

/** True for "iphone 13 300-400" and "iphone 16e do 500e". */
const startsWithModelNumber = (
  tokens: Token[],
  { qualifiers, amountIndex, first, second }: Quantity,
): boolean => {
  const isImplausible = second
    ? first.value > second.value
    : getTokenText(tokens, amountIndex).length > 1;
  return (
    qualifiers.length === 0 &&
    (isModelEndingInE(tokens, amountIndex, first) ||
      (hasAmbiguousGrouping(tokens, amountIndex) && isImplausible))
  );
};

/** Reads a price, a radius, or a measure that must not be taken for either. */
export const readNumericFilter = (
  tokens: Token[],
  index: number,
): Match<Meaning> | null => {
  // "Prešov +25 km"
  const hasPlusSign =
    getTokenText(tokens, index) === '+' &&
    getTokenText(tokens, index + 2) === 'km';
  const quantity = readQuantity(tokens, hasPlusSign ? index + 1 : index);
  if (!quantity || startsWithModelNumber(tokens, quantity)) {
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
