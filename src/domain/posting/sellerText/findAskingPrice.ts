import { LIMITS } from '../../models/limits';
import { findValues } from '../../wording/findMatches';
import { convertToCents } from '../../wording/parseDecimal';
import {
  findPriceMentions,
  type PriceMention,
  type PriceRole,
} from './findPriceMentions';
import { readNegotiablePhrase } from './priceCues';
import type { SellerClauses } from './splitClauses';

/** Returns the sums of money that could be the asking price. */
export const findPriceCandidates = ({
  clauses,
  titleClause,
}: SellerClauses): PriceMention[] =>
  clauses
    .flatMap(clause => findPriceMentions(clause, clause === titleClause))
    .filter(mention => mention.role !== 'other');

const chooseEuros = (
  candidates: PriceMention[],
  isNegotiable: boolean,
): number | null => {
  const getAmounts = (...roles: PriceRole[]): number[] => [
    ...new Set(
      candidates
        .filter(({ role }) => roles.includes(role))
        .map(({ euros }) => euros),
    ),
  ];
  const finalAmounts = getAmounts('final');
  const needsStatedPrice = isNegotiable || getAmounts('unknown').length > 0;
  const plainAmounts = needsStatedPrice
    ? getAmounts('stated')
    : getAmounts('stated', 'bare');
  const [euros = null, ...rivalAmounts] =
    finalAmounts.length > 0 ? finalAmounts : plainAmounts;
  return rivalAmounts.length === 0 && getAmounts('unclear').length === 0
    ? euros
    : null;
};

/** Returns the asking price in cents, or null unless exactly one reading exists. */
export const findAskingPrice = (text: SellerClauses): number | null => {
  const isNegotiable = text.clauses.some(
    clause => findValues(clause, readNegotiablePhrase).length > 0,
  );
  const euros = chooseEuros(findPriceCandidates(text), isNegotiable);
  if (euros === null) {
    return null;
  }
  const cents = convertToCents(euros);
  return cents >= LIMITS.minPriceCents && cents <= LIMITS.maxPriceCents
    ? cents
    : null;
};
