import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useChosenTownStore } from '../../store/locationStore';
import { TownPicker } from './TownPicker';

interface Props {
  onClose(): void;
}

/** Sets the point that distances are measured from. */
export const OriginPicker = ({ onClose }: Props): ReactNode => {
  const { t } = useTranslation('location');
  return (
    <TownPicker
      hint={t('originHint')}
      onClose={onClose}
      onSelect={(town, source) => {
        if (source === 'list') {
          useChosenTownStore.setState({ chosenTown: town });
        }
      }}
    />
  );
};
