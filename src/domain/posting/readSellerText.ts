import type { Category, Condition } from '../models/listing';
import { detectCategory } from '../vocabulary/detectCategory';
import { detectGiveaway } from './sellerText/detectGiveaway';
import { findAskingPrice } from './sellerText/findAskingPrice';
import { findCondition } from './sellerText/findCondition';
import {
  findTitleClause,
  findTitleTokens,
  formatTitle,
} from './sellerText/findTitle';
import { findTown } from './sellerText/findTown';
import { splitClauses } from './sellerText/splitClauses';

/** A null field is left for the seller to fill. */
export interface SellerTextFields {
  title: string | null;
  category: Category | null;
  condition: Condition | null;
  priceCents: number | null;
  isGiveaway: boolean;
  /** The official name of a bundled town. */
  town: string | null;
}

/** Reads the fields of a listing from the seller's own sentences. */
export const readSellerText = (text: string): SellerTextFields => {
  const clauses = splitClauses(text);
  const titleClause = findTitleClause(clauses);
  const title = titleClause && formatTitle(findTitleTokens(titleClause));
  const sellerClauses = { clauses, titleClause };
  return {
    title,
    category: detectCategory(title ?? '') ?? detectCategory(text),
    condition: findCondition(sellerClauses),
    priceCents: findAskingPrice(sellerClauses),
    isGiveaway: detectGiveaway(sellerClauses),
    town: findTown(clauses),
  };
};
