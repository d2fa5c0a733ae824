import type { Listing } from '../models/listing';
import type { Observer, Unsubscribe } from '../ports/subscription';

export interface ListingRepository {
  /** Emits null when the listing is missing, or when the rules hide it from this user. */
  watchListing(
    listingId: string,
    observer: Observer<Listing | null>,
  ): Unsubscribe;
}
