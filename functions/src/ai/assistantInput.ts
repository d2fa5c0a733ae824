import type { Firestore } from 'firebase-admin/firestore';

import { findQuestionSubject } from '../../../src/domain/assistant/findQuestionSubject';
import type { AskAssistantRequest } from '../../../src/domain/models/callables/askAssistant';
import {
  isPublicStatus,
  type Listing,
  listingSchema,
} from '../../../src/domain/models/listing';
import { parseDocument } from '../../../src/domain/models/storedDocument';
import {
  findSimilarListings,
  type SimilarityTarget,
  summarizePrices,
} from '../../../src/domain/search/similarListings';
import type { Caller } from '../callables/caller';
import { createAdminListingIndex } from '../search/adminListingIndex';

const MAX_SIMILAR_LISTING_COUNT = 20;
const MAX_EXAMPLE_COUNT = 5;

/** Prices are in euros, so that the model can quote them without arithmetic. */
type ListingSummary = Pick<Listing, 'title' | 'condition' | 'town'> & {
  priceEur: number | null;
};

type ListingDetails = ListingSummary &
  Pick<Listing, 'description' | 'category' | 'isGiveaway' | 'status'>;

export interface SimilarListings {
  comparedTo: string;
  count: number;
  minPriceEur: number;
  medianPriceEur: number;
  maxPriceEur: number;
  examples: ListingSummary[];
}

export type AssistantInput = Pick<
  AskAssistantRequest,
  'question' | 'history' | 'language'
> & {
  pinnedListing: ListingDetails | null;
  isPinnedListingUnavailable: boolean;
  similarListings: SimilarListings | null;
};

const convertToEuros = (cents: number): number => cents / 100;

const getListingSummary = ({
  title,
  condition,
  town,
  priceCents,
}: Listing): ListingSummary => ({
  title,
  condition,
  town,
  priceEur: priceCents === null ? null : convertToEuros(priceCents),
});

const getListingDetails = (listing: Listing): ListingDetails => {
  const { description, category, isGiveaway, status } = listing;
  return {
    ...getListingSummary(listing),
    description,
    category,
    isGiveaway,
    status,
  };
};

/** Mirrors the listings' `get` rule in firestore.rules, which the Admin SDK bypasses. */
const canReadListing = (
  caller: Caller,
  { status, sellerId }: Listing,
): boolean =>
  isPublicStatus(status) ||
  status === 'sold' ||
  sellerId === caller.userId ||
  caller.isModerator;

const loadReadableListing = async (
  db: Firestore,
  listingId: string,
  caller: Caller,
): Promise<Listing | null> => {
  const listing = parseDocument(
    listingSchema,
    await db.doc(`listings/${listingId}`).get(),
  );
  return listing && canReadListing(caller, listing) ? listing : null;
};

/** A follow-up such as "A koľko stojí?" refers to the goods that the user named last. */
const findConversationSubject = ({
  question,
  history,
}: AskAssistantRequest): SimilarityTarget | null => {
  const earlierQuestions = history
    .filter(({ role }) => role === 'user')
    .map(({ text }) => text)
    .reverse();
  return (
    [question, ...earlierQuestions]
      .map(findQuestionSubject)
      .find(subject => subject !== null) ?? null
  );
};

const loadSimilarListings = async (
  db: Firestore,
  target: SimilarityTarget,
): Promise<SimilarListings | null> => {
  const listings = await findSimilarListings(
    createAdminListingIndex(db),
    target,
    MAX_SIMILAR_LISTING_COUNT,
  );
  const prices = summarizePrices(listings);
  return (
    prices && {
      comparedTo: target.title,
      count: prices.count,
      minPriceEur: convertToEuros(prices.minPriceCents),
      medianPriceEur: convertToEuros(prices.medianPriceCents),
      maxPriceEur: convertToEuros(prices.maxPriceCents),
      examples: listings.slice(0, MAX_EXAMPLE_COUNT).map(getListingSummary),
    }
  );
};

export const buildAssistantInput = async (
  db: Firestore,
  request: AskAssistantRequest,
  caller: Caller,
): Promise<AssistantInput> => {
  const { question, history, language, listingId } = request;
  const listing = listingId
    ? await loadReadableListing(db, listingId, caller)
    : null;
  const target = listing
    ? {
        title: listing.title,
        category: listing.category,
        excludedId: listing.id,
      }
    : findConversationSubject(request);
  return {
    question,
    history,
    language,
    pinnedListing: listing && getListingDetails(listing),
    isPinnedListingUnavailable: Boolean(listingId) && listing === null,
    similarListings: target && (await loadSimilarListings(db, target)),
  };
};
