import type { ReactNode } from 'react';

import { PUBLIC_STATUSES } from '../../../domain/models/listing';
import type { ScreenProps } from '../../navigation/routes';
import { EditListingFlow } from './flows/EditListingFlow';
import { NewListingFlow } from './flows/NewListingFlow';
import { OwnListingLoader } from './flows/OwnListingLoader';
import { RelistFlow } from './flows/RelistFlow';

export const PostingScreen = ({ route }: ScreenProps<'Posting'>): ReactNode => {
  const { editId, relistId } = route.params ?? {};
  if (editId) {
    return (
      <OwnListingLoader listingId={editId} allowedStatuses={PUBLIC_STATUSES}>
        {listing => <EditListingFlow key={listing.id} listing={listing} />}
      </OwnListingLoader>
    );
  }
  if (relistId) {
    return (
      <OwnListingLoader listingId={relistId} allowedStatuses={['sold']}>
        {listing => <RelistFlow key={listing.id} listing={listing} />}
      </OwnListingLoader>
    );
  }
  return <NewListingFlow />;
};
