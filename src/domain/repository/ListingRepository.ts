import type { Listing, ListingStatus } from '../models/listing';
import type { Observer, Unsubscribe } from '../ports/subscription';

export interface SellerCursor {
  seconds: number;
  nanoseconds: number;
  listingId: string;
}

export interface SellerPage {
  listings: Listing[];
  /** The exact `createdAt` and the id of the page's last document. Null on the last page. */
  nextCursor: SellerCursor | null;
}

export interface OwnListingsQuery {
  userId: string;
  status: ListingStatus;
  maxCount: number;
}

export interface OwnListingsResult {
  listings: Listing[];
  /** The `maxCount` that this result answers. */
  maxCount: number;
  hasMore: boolean;
}

export interface ListingRepository {
  /** Emits null when the listing is missing, or when the rules hide it from this user. */
  watchListing(
    listingId: string,
    observer: Observer<Listing | null>,
  ): Unsubscribe;
  /** Emits the signed-in member's listings with one status, newest first. */
  watchOwnListings(
    ownQuery: OwnListingsQuery,
    observer: Observer<OwnListingsResult>,
  ): Unsubscribe;
  /** Resolves to a page of a seller's active and reserved listings, newest first. */
  getSellerPage(
    sellerId: string,
    cursor: SellerCursor | null,
  ): Promise<SellerPage>;
}
