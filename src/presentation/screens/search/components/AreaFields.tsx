import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Town } from '../../../../domain/models/place';
import { RADIUS_OPTIONS_KM } from '../../../../domain/models/search';
import { DEFAULT_TOWN_RADIUS_KM } from '../../../../domain/search/state/searchQuery';
import { SelectField } from '../../../components/forms/SelectField';
import { TownPicker } from '../../../components/location/TownPicker';
import { useOrigin } from '../../../store/locationStore';
import type { FilterForm } from '../hooks/useFilterForm';
import type { OriginRequest } from '../hooks/useOriginRequest';
import { ChipGroup } from './ChipGroup';
import { DistanceNotice } from './DistanceNotice';

interface Props {
  form: FilterForm;
  originRequest: OriginRequest;
}

/** A typed radius such as 30 km becomes an option too. */
const listRadiiKm = (selectedRadiusKm: number | null): number[] => {
  const radiiKm = new Set<number>(RADIUS_OPTIONS_KM);
  if (selectedRadiusKm !== null) {
    radiiKm.add(selectedRadiusKm);
  }
  return [...radiiKm].sort((left, right) => left - right);
};

export const AreaFields = ({
  form: { control },
  originRequest,
}: Props): ReactNode => {
  const { t } = useTranslation('search');
  const userOrigin = useOrigin();
  const { field: townField } = useController({ control, name: 'town' });
  const { field: radiusField } = useController({ control, name: 'radiusKm' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const origin = townField.value ?? userOrigin;
  const isRadiusDisabled = !origin && !originRequest.isAvailable;

  const selectRadius = async (radiusKm: number | null): Promise<void> => {
    radiusField.onChange(radiusKm);
    const needsOrigin =
      radiusKm !== null && !origin && !originRequest.isPending;
    if (needsOrigin && !(await originRequest.requestOrigin())) {
      radiusField.onChange(null);
    }
  };

  const selectTown = (town: Town, source: 'list' | 'device'): void => {
    // The device position is the user's origin already, and must never be saved.
    townField.onChange(source === 'list' ? town : null);
    radiusField.onChange(radiusField.value ?? DEFAULT_TOWN_RADIUS_KM);
  };

  return (
    <>
      <ChipGroup
        title={t('filters.radius')}
        values={[...listRadiiKm(radiusField.value), null]}
        selectedValue={radiusField.value}
        getLabel={radiusKm =>
          radiusKm === null
            ? t('filters.nationwide')
            : t('filters.radiusOption', { radiusKm })
        }
        isDisabled={radiusKm => isRadiusDisabled && radiusKm !== null}
        onSelect={selectRadius}
      />
      {isRadiusDisabled ? (
        <DistanceNotice />
      ) : (
        <SelectField
          label={t('filters.town')}
          valueLabel={origin?.name ?? null}
          placeholder={t(
            originRequest.isPending
              ? 'distance.locating'
              : 'distance.chooseTown',
          )}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <TownPicker
          onSelect={selectTown}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
};
