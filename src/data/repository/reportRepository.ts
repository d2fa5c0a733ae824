import type { Firestore } from 'firebase/firestore';

import type { ReportRepository } from '../../domain/repository/ReportRepository';

export const createReportRepository = (
  _db: Firestore,
): ReportRepository => ({});
