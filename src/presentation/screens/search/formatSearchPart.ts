import { getGiveawayMode } from '../../../domain/search/state/filterForm';
import type { SearchPart } from '../../../domain/search/state/searchParts';
import type { ResolvedQuery } from '../../../domain/search/state/searchQuery';
import { formatCondition, formatPrice } from '../../i18n/formatListing';
import { i18n } from '../../i18n/i18n';

const formatArea = ({ town, radiusKm }: ResolvedQuery): string => {
  if (!town) {
    return i18n.t('search:parts.radius', { radiusKm });
  }
  return radiusKm === null
    ? i18n.t('search:parts.townNationwide', { town: town.name })
    : i18n.t('search:parts.townWithRadius', { town: town.name, radiusKm });
};

/** Returns the chip label of a `part` that is set in `query`. */
export const formatSearchPart = (
  query: ResolvedQuery,
  part: SearchPart,
): string => {
  const { category, condition } = query;
  switch (part) {
    case 'text':
      return query.text;
    case 'minPrice':
    case 'maxPrice':
      return i18n.t(`search:parts.${part}`, {
        price: formatPrice(query[`${part}Cents`]),
      });
    case 'giveaways':
      return i18n.t(`search:giveawayModes.${getGiveawayMode(query)}`);
    case 'category':
      return category ? i18n.t(`sections.${category}`) : '';
    case 'condition':
      return condition ? formatCondition(condition, category) : '';
    case 'area':
      return formatArea(query);
  }
};
