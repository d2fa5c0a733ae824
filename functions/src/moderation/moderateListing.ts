import {
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type QuerySnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import { getNextStatuses } from '../../../src/domain/listings/statusTransitions';
import type { ModerateListingRequest } from '../../../src/domain/models/callables/moderateListing';
import { DomainError } from '../../../src/domain/models/errors';
import {
  listingSchema,
  type ListingStatus,
  type ReportReason,
} from '../../../src/domain/models/listing';
import type { Report } from '../../../src/domain/models/report';
import { parseDocument } from '../../../src/domain/models/storedDocument';

/** A listing that already has `status` is left alone, so that a repeated call succeeds. */
const setListingStatus = (
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  status: ListingStatus,
  hiddenReason: ReportReason | null,
): void => {
  const listing = parseDocument(listingSchema, snapshot);
  if (!listing) {
    throw new DomainError('notFound', `Listing ${snapshot.id} does not exist`);
  }
  if (listing.status === status) {
    return;
  }
  if (!getNextStatuses('moderator', listing.status).includes(status)) {
    throw new DomainError(
      'conflict',
      `Listing ${listing.id} cannot change from ${listing.status} to ${status}`,
    );
  }
  transaction.update(snapshot.ref, {
    status,
    hiddenReason: hiddenReason ?? FieldValue.delete(),
    updatedAt: FieldValue.serverTimestamp(),
  });
};

/** A report without `state` is open; its trigger has not run yet. */
const resolveOpenReports = (
  transaction: Transaction,
  reports: QuerySnapshot,
  state: Report['state'],
): void =>
  reports.docs
    .filter(report => (report.get('state') ?? 'open') === 'open')
    .forEach(report => transaction.update(report.ref, { state }));

export const moderateListing = (
  db: Firestore,
  request: ModerateListingRequest,
): Promise<void> =>
  db.runTransaction(async transaction => {
    const { listingId } = request;
    const listing = await transaction.get(db.doc(`listings/${listingId}`));
    const reports = await transaction.get(
      db.collection('reports').where('listingId', '==', listingId),
    );
    switch (request.action) {
      case 'hide':
        setListingStatus(transaction, listing, 'hidden', request.reason);
        resolveOpenReports(transaction, reports, 'actioned');
        break;
      case 'restore':
        setListingStatus(transaction, listing, 'active', null);
        break;
      case 'dismiss':
        resolveOpenReports(transaction, reports, 'dismissed');
        break;
    }
  });
