import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listChangedParts } from '../../../../domain/search/state/searchParts';
import { resolveQuery } from '../../../../domain/search/state/searchQuery';
import { Notice } from '../../../components/common/Notice';
import { formatSearchPart } from '../formatSearchPart';
import type { ResolvedSearch } from '../hooks/useResolvedSearch';
import type { SearchDispatch } from '../hooks/useSearchState';

interface Props {
  search: ResolvedSearch;
  dispatch: SearchDispatch;
}

export const RewordingNotice = ({
  search: { query, resolvedQuery, inputText },
  dispatch,
}: Props): ReactNode => {
  const { t } = useTranslation('search');
  const submittedQuery = resolveQuery({ ...query, raw: inputText });
  const changes = listChangedParts(submittedQuery, resolvedQuery)
    .map(part => formatSearchPart(resolvedQuery, part))
    .join(', ');
  return (
    <Notice
      tone="tip"
      icon="creation"
      title={t('rewording.title', { raw: inputText.trim() })}
      body={t('rewording.body', { changes })}
      actions={[
        {
          label: t('rewording.undo'),
          onPress: () => dispatch({ type: 'undoRewording' }),
        },
      ]}
    />
  );
};
