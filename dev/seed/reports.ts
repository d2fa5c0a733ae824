import { subHours } from 'date-fns';

import type { SeedDocument } from './seedDocument';

const REPORTS = [
  {
    listingId: 'suspiciousLaptop',
    reporterId: 'peter',
    reason: 'scam',
    note: 'Chce platbu vopred a odmieta osobný odber.',
    state: 'open',
  },
  {
    listingId: 'electricGuitar',
    reporterId: 'michal',
    reason: 'wrongCategory',
    note: 'Gitara podľa mňa nepatrí do elektroniky.',
    state: 'open',
  },
  {
    listingId: 'tortoise',
    reporterId: 'zuzana',
    reason: 'prohibited',
    note: 'Je to chránený druh, overte prosím doklady.',
    state: 'open',
  },
  {
    listingId: 'hiddenPhone',
    reporterId: 'lucia',
    reason: 'scam',
    note: 'Pýta zálohu na zahraničný účet.',
    state: 'actioned',
  },
];

export const buildReportDocuments = (now: number): SeedDocument[] =>
  REPORTS.map((report, index) => ({
    path: `reports/${report.listingId}_${report.reporterId}`,
    fields: { ...report, createdAt: subHours(now, 1 + index * 3) },
  }));
