import type { Listing } from '../models/listing';
import type { Report, ReportContent } from '../models/report';
import type { Observer, Unsubscribe } from '../ports/subscription';

export interface ReportRepository {
  hasReport(listingId: string, reporterId: string): Promise<boolean>;
  /** Keeps the member's earlier report of the listing, if there is one. Rejects when offline. */
  createReport(
    listingId: string,
    reporterId: string,
    content: ReportContent,
  ): Promise<void>;
  /** For moderators. Oldest first. */
  watchOpenReports(observer: Observer<Report[]>): Unsubscribe;
  /** For moderators. Most recently hidden first. */
  watchHiddenListings(observer: Observer<Listing[]>): Unsubscribe;
}
