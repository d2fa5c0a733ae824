import type { Listing } from '../../models/listing';
import type { Scan } from './scanStrategy';

export type MatchTier = 'title' | 'description';

export interface TierState {
  key: string;
  /** Other keys that every match has, and that have not been counted. */
  alternativeKeys: string[];
  /** The scans that may have unread entries. */
  scans: Scan[];
  /** Matches that were read but not yet returned, in result order. */
  candidates: Listing[];
}

/** Plain JSON, valid only with the criteria that produced it. */
export interface SearchCursor {
  tier: MatchTier;
  /** Null before the tier's first read. */
  state: TierState | null;
  /** An edit can move a returned listing ahead of the scan again. */
  returnedIds: string[];
}

/** A page may be short, or empty, while `nextCursor` is not null. */
export interface SearchPage {
  titleMatches: Listing[];
  descriptionMatches: Listing[];
  nextCursor: SearchCursor | null;
  /** The read budget ran out before the page was full. */
  stoppedEarly: boolean;
}
