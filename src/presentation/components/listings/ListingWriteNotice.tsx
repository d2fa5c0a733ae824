import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OutboxEntry } from '../../../domain/outbox/Outbox';
import {
  discardFailedWrite,
  isListingWrite,
} from '../../../domain/posting/listingWrites';
import { useServices } from '../../context/ServicesContext';
import { formatFailure } from '../../i18n/formatFailure';
import { confirmDiscard } from '../../screens/posting/confirmDiscard';
import { usePauseMessage } from '../../screens/posting/hooks/usePauseMessage';
import {
  discardDraft,
  discardPhotos,
} from '../../screens/posting/store/draftStore';
import { Notice } from '../common/Notice';

interface Props {
  entry: OutboxEntry;
}

/** Explains a failed publish or edit and offers what to do. Renders nothing for any other entry. */
export const ListingWriteNotice = ({ entry }: Props): ReactNode => {
  const { t } = useTranslation(['posting', 'common']);
  const navigation = useNavigation();
  const { outbox, photoFiles } = useServices();
  const pauseMessage = usePauseMessage();
  const { operation, failure } = entry;
  if (!failure || !isListingWrite(operation)) {
    return null;
  }
  const isPublish = operation.kind === 'publishListing';

  const requestDiscard = async (): Promise<void> => {
    if (await confirmDiscard(isPublish ? 'discardDraft' : 'discardChanges')) {
      discardPhotos(photoFiles, discardFailedWrite(outbox, operation));
      discardDraft(photoFiles, operation.listingId);
    }
  };

  return (
    <Notice
      tone="danger"
      title={t(`failedWrite.${operation.kind}`)}
      body={isPublish && pauseMessage ? pauseMessage : formatFailure(failure)}
      actions={[
        {
          label: t('common:actions.retry'),
          onPress: () => outbox.retry(entry.id),
        },
        {
          label: t('edit'),
          onPress: () =>
            navigation.navigate('Posting', { editId: operation.listingId }),
        },
        { label: t('common:actions.discard'), onPress: requestDiscard },
      ]}
    />
  );
};
