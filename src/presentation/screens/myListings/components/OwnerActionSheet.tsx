import type { ReactNode } from 'react';

import type { Listing } from '../../../../domain/models/listing';
import { ListRow } from '../../../components/common/ListRow';
import { Sheet } from '../../../components/common/Sheet';
import { useOwnerActions } from '../../../hooks/useOwnerActions';

interface Props {
  listing: Listing;
  onClose(): void;
}

export const OwnerActionSheet = ({ listing, onClose }: Props): ReactNode => {
  const actions = useOwnerActions(listing);
  return (
    <Sheet title={listing.title} onClose={onClose}>
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <ListRow
          key={label}
          title={label}
          icon={icon}
          isDestructive={isDestructive}
          trailing={null}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
};
