import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildCriteria } from '../../../../domain/search/state/buildCriteria';
import {
  countNewMatches,
  MAX_SAMPLED_COUNT,
} from '../../../../domain/search/state/sampleMatches';
import type { SavedSearch } from '../../../../domain/search/state/searchHistory';
import { listParts } from '../../../../domain/search/state/searchParts';
import { resolveQuery } from '../../../../domain/search/state/searchQuery';
import { Badge } from '../../../components/common/Badge';
import { Typography } from '../../../components/common/Typography';
import { useServices } from '../../../context/ServicesContext';
import { LISTING_LISTS_KEY } from '../../../hooks/useSearchPages';
import { useOrigin } from '../../../store/locationStore';
import { formatSearchPart } from '../formatSearchPart';
import { removeSavedSearch } from '../searchHistoryStore';
import { HistoryRow } from './HistoryRow';

interface Props {
  savedSearch: SavedSearch;
  onPress(): void;
}

const NewMatchCount = ({ count }: { count: number }): ReactNode => {
  const { t } = useTranslation('search');
  if (count === 0) {
    return (
      <Typography variant="caption" color="textSecondary">
        {t('saved.nothingNew')}
      </Typography>
    );
  }
  const label =
    count > MAX_SAMPLED_COUNT
      ? t('saved.minimumNewCount', { minimum: MAX_SAMPLED_COUNT })
      : t('saved.newCount', { count });
  return <Badge tone="free" label={label} />;
};

export const SavedSearchRow = ({ savedSearch, onPress }: Props): ReactNode => {
  const { t } = useTranslation('search');
  const { listingIndex } = useServices().repositories;
  const userOrigin = useOrigin();
  const { query, lastViewedAt } = savedSearch;
  const resolvedQuery = resolveQuery(query);
  const criteria = buildCriteria(resolvedQuery, userOrigin);
  const { data: newMatchCount } = useQuery({
    queryKey: [LISTING_LISTS_KEY, 'newMatchCount', criteria, lastViewedAt],
    queryFn: () => countNewMatches(listingIndex, criteria, lastViewedAt),
  });
  const labels = listParts(resolvedQuery).map(part =>
    formatSearchPart(resolvedQuery, part),
  );
  const [title = '', ...otherLabels] = labels;

  return (
    <HistoryRow
      icon="bookmark-outline"
      title={title}
      subtitle={otherLabels.length > 0 ? otherLabels.join(' · ') : undefined}
      trailing={
        newMatchCount !== undefined && <NewMatchCount count={newMatchCount} />
      }
      onPress={onPress}
      removeLabel={t('saved.remove', { label: labels.join(', ') })}
      onRemove={() => removeSavedSearch(savedSearch)}
    />
  );
};
