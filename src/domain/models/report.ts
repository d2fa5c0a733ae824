import { z } from 'zod';

import { LIMITS } from './limits';
import { REPORT_REASONS } from './listing';
import { timeSchema } from './time';

/** What a reporter fills in. Each message is a translation key. */
export const reportContentSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'moderation:validation.reasonRequired'),
  note: z
    .string()
    .trim()
    .max(LIMITS.reportNoteMaxLength, 'moderation:validation.noteTooLong'),
});
export type ReportContent = z.infer<typeof reportContentSchema>;

export const reportSchema = reportContentSchema.extend({
  id: z.string(),
  listingId: z.string(),
  reporterId: z.string(),
  /** Absent until a trigger sets it. */
  state: z.enum(['open', 'actioned', 'dismissed']).default('open'),
  createdAt: timeSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const buildReportId = (listingId: string, reporterId: string): string =>
  `${listingId}_${reporterId}`;
