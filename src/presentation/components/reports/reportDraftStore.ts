import { z } from 'zod';

import { createPersistedStore } from '../../store/persistedStore';

const reportDraftSchema = z.object({
  listingId: z.string().nullable(),
  note: z.string(),
});

export const EMPTY_REPORT_DRAFT = { listingId: null, note: '' };

/** The last unsent note, which survives a dismissed sheet. */
export const useReportDraftStore = createPersistedStore<
  z.infer<typeof reportDraftSchema>
>({
  key: 'tumas.reportDraft',
  version: 1,
  schema: reportDraftSchema,
  initialState: EMPTY_REPORT_DRAFT,
  isPrivate: true,
});
