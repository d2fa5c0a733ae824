import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { LoadingState } from '../../../components/common/LoadingState';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { RowsSkeleton } from '../../../components/skeletons/RowsSkeleton';
import { useModeratorAccess } from '../../../hooks/useIsModerator';

interface Props {
  title: string;
  children: ReactNode;
}

/** A screen that mounts its children only while the user is a moderator. */
export const RestrictedScreen = ({ title, children }: Props): ReactNode => {
  const { t } = useTranslation('moderation');
  const { data: isModerator, error, retry } = useModeratorAccess();
  return (
    <Screen header={<ScreenHeader title={title} />} background="groupedPage">
      {isModerator === undefined && (
        <LoadingState
          error={error}
          onRetry={retry}
          skeleton={<RowsSkeleton />}
        />
      )}
      {isModerator === false && (
        <EmptyState
          icon="shield-lock-outline"
          title={t('noAccess.title')}
          body={t('noAccess.body')}
        />
      )}
      {isModerator && children}
    </Screen>
  );
};
