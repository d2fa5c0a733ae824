import type { Firestore } from 'firebase-admin/firestore';

/** Puts a new report in the queue. A repeated event does not reopen a resolved one. */
export const openReport = (db: Firestore, reportId: string): Promise<void> =>
  db.runTransaction(async transaction => {
    const report = await transaction.get(db.doc(`reports/${reportId}`));
    if (report.exists && report.get('state') === undefined) {
      transaction.update(report.ref, { state: 'open' });
    }
  });
