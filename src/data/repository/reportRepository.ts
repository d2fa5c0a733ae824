import {
  collection,
  doc,
  type DocumentReference,
  type Firestore,
  getDocFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  where,
} from 'firebase/firestore';

import { LIMITS } from '../../domain/models/limits';
import { listingSchema } from '../../domain/models/listing';
import { buildReportId, reportSchema } from '../../domain/models/report';
import type { ReportRepository } from '../../domain/repository/ReportRepository';
import { throwDomainError } from '../firebase/firebaseErrors';
import { watchQuery } from '../firebase/watchSnapshots';

/** Later reports move up as moderators resolve the oldest. */
const MAX_OPEN_REPORT_COUNT = 100;

export const createReportRepository = (db: Firestore): ReportRepository => {
  const getReportReference = (
    listingId: string,
    reporterId: string,
  ): DocumentReference =>
    doc(db, 'reports', buildReportId(listingId, reporterId));

  return {
    hasReport: (listingId, reporterId) =>
      getDocFromServer(getReportReference(listingId, reporterId)).then(
        snapshot => snapshot.exists(),
        throwDomainError,
      ),
    createReport: (listingId, reporterId, content) =>
      runTransaction(db, async transaction => {
        const reference = getReportReference(listingId, reporterId);
        if (!(await transaction.get(reference)).exists()) {
          transaction.set(reference, {
            ...content,
            listingId,
            reporterId,
            createdAt: serverTimestamp(),
          });
        }
      }).catch(throwDomainError),
    watchOpenReports: observer =>
      watchQuery(
        query(
          collection(db, 'reports'),
          where('state', '==', 'open'),
          orderBy('createdAt'),
          limit(MAX_OPEN_REPORT_COUNT),
        ),
        reportSchema,
        observer,
      ),
    watchHiddenListings: observer =>
      watchQuery(
        query(
          collection(db, 'listings'),
          where('status', '==', 'hidden'),
          orderBy('updatedAt', 'desc'),
          limit(LIMITS.maxListingQueryLimit),
        ),
        listingSchema,
        observer,
      ),
  };
};
