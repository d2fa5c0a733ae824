import type { OutboxEntry } from '../../../domain/outbox/Outbox';
import { i18n } from '../../i18n/i18n';
import type { BadgeContent } from '../common/Badge';

/** Returns the badge of a listing whose writes, `entries`, are still in the outbox. */
export const getOutboxBadge = (
  entries: OutboxEntry[],
): BadgeContent | undefined => {
  if (entries.some(entry => entry.failure)) {
    return { label: i18n.t('listing:notSent'), tone: 'danger' };
  }
  return entries.length > 0
    ? { label: i18n.t('pending'), tone: 'neutral' }
    : undefined;
};
