import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { interpretQueryContract } from '../../../../domain/models/callables/interpretQuery';
import { buildCriteria } from '../../../../domain/search/state/buildCriteria';
import { rewordQuery } from '../../../../domain/search/state/rewordQuery';
import { hasMatches } from '../../../../domain/search/state/sampleMatches';
import { resolveQuery } from '../../../../domain/search/state/searchQuery';
import { useServices } from '../../../context/ServicesContext';
import { useOrigin } from '../../../store/locationStore';
import type { ResolvedSearch } from './useResolvedSearch';
import type { SearchOutcome } from './useSearchResults';
import type { SearchDispatch } from './useSearchState';

/**
 * Asks the AI to reword a submitted search that found nothing, and applies the
 * answer only when it has results. After a failure the search stays as parsed.
 */
export const useAiRewording = (
  { query, criteria, trigger }: ResolvedSearch,
  outcome: SearchOutcome,
  dispatch: SearchDispatch,
): { isRewording: boolean } => {
  const { repositories, deviceInfo } = useServices();
  const userOrigin = useOrigin();
  const isEnabled =
    trigger === 'submit' && outcome === 'nothingFound' && criteria.text !== '';

  const fetchRewording = async (): Promise<string | null> => {
    const interpretation = await repositories.callables.call(
      interpretQueryContract,
      { query: query.raw, deviceId: await deviceInfo.getDeviceId() },
    );
    const raw = rewordQuery(query, interpretation);
    if (raw === null) {
      return null;
    }
    const rewordedCriteria = buildCriteria(
      resolveQuery({ ...query, raw }),
      userOrigin,
    );
    return (await hasMatches(repositories.listingIndex, rewordedCriteria))
      ? raw
      : null;
  };

  const { data: rewordedRaw, isFetching } = useQuery({
    queryKey: ['searchRewording', query, criteria.origin],
    queryFn: fetchRewording,
    enabled: isEnabled,
    // Every call counts against the device's rate limit.
    retry: false,
    staleTime: Infinity,
    refetchOnWindowFocus: false,
  });

  useEffect(() => {
    if (isEnabled && rewordedRaw) {
      dispatch({
        type: 'applyRewording',
        submittedRaw: query.raw,
        rewordedRaw,
      });
    }
  }, [isEnabled, rewordedRaw, query.raw, dispatch]);

  return { isRewording: isEnabled && isFetching };
};
