import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Town } from '../../../../domain/models/place';
import { SORT_ORDERS, type SortOrder } from '../../../../domain/models/search';
import type { IconName } from '../../../components/common/Icon';
import { OptionSheet } from '../../../components/common/OptionSheet';
import { DistanceNotice } from './DistanceNotice';

interface Props {
  sort: SortOrder;
  origin: Town | null;
  canRequestOrigin: boolean;
  onSelect(sort: SortOrder): void;
  onClose(): void;
}

const SORT_ICONS: Record<SortOrder, IconName> = {
  newest: 'clock-outline',
  priceAscending: 'sort-ascending',
  priceDescending: 'sort-descending',
  nearest: 'map-marker-outline',
};

export const SortSheet = ({
  sort,
  origin,
  canRequestOrigin,
  onSelect,
  onClose,
}: Props): ReactNode => {
  const { t } = useTranslation('search');
  const isNearestDisabled = !origin && !canRequestOrigin;
  const originHint = origin
    ? t('sort.measuredFrom', { town: origin.name })
    : t('sort.asksForLocation');
  const nearestProps = isNearestDisabled
    ? { disabled: true }
    : { subtitle: originHint };

  return (
    <OptionSheet
      title={t('sort.title')}
      options={SORT_ORDERS.map(value => ({
        value,
        title: t(`sort.${value}`),
        icon: SORT_ICONS[value],
        ...(value === 'nearest' && nearestProps),
      }))}
      selectedValue={sort}
      onSelect={onSelect}
      onClose={onClose}
    >
      {isNearestDisabled && <DistanceNotice />}
    </OptionSheet>
  );
};
