import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Listing } from '../../../../domain/models/listing';
import type { OutboxEntry } from '../../../../domain/outbox/Outbox';
import { Notice } from '../../../components/common/Notice';
import { ListingWriteNotice } from '../../../components/listings/ListingWriteNotice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatStatus } from '../../../i18n/formatListing';

interface Props {
  listing: Listing;
  outboxEntries: OutboxEntry[];
  isOwner: boolean;
}

export const StatusNotices = ({
  listing,
  outboxEntries,
  isOwner,
}: Props): ReactNode => {
  const { t } = useTranslation('listing');
  const isOnline = useIsOnline();
  const { status, hiddenReason } = listing;
  const [firstEntry] = outboxEntries;
  return (
    <>
      {/* Entries are sent in order, so only the first can have failed. */}
      {firstEntry && <ListingWriteNotice entry={firstEntry} />}
      {firstEntry && !firstEntry.failure && !isOnline && (
        <Notice tone="tip" icon="clock-outline" body={t('status.pending')} />
      )}
      {status === 'reserved' && (
        <Notice
          tone="warning"
          icon="bookmark-outline"
          title={`${formatStatus(listing)}.`}
          body={t(isOwner ? 'status.reservedByMe' : 'status.reserved')}
        />
      )}
      {status === 'sold' && (
        <Notice
          tone="warning"
          icon="check-circle-outline"
          title={`${formatStatus(listing)}.`}
          body={t('status.sold')}
        />
      )}
      {status === 'hidden' && (
        <Notice
          tone="danger"
          icon="eye-off-outline"
          title={t('status.hiddenTitle')}
          body={`${t(`hiddenReasons.${hiddenReason ?? 'other'}`)} ${t('status.hidden')}`}
        />
      )}
    </>
  );
};
