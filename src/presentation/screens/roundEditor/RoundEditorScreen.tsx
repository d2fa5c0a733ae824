import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getRoundState,
  listEditableMonths,
} from '../../../domain/charity/rounds';
import { monthSchema } from '../../../domain/models/charity';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { RowsSkeleton } from '../../components/skeletons/RowsSkeleton';
import { useCharityRounds } from '../../hooks/useCharityRounds';
import { formatMonth } from '../../i18n/formatMonth';
import type { ScreenProps } from '../../navigation/routes';
import { RestrictedScreen } from '../moderation/components/RestrictedScreen';
import { AmountForm } from './components/AmountForm';
import { CausesForm } from './components/CausesForm';

const RoundEditor = ({ month }: { month: string }): ReactNode => {
  const { t } = useTranslation('charity');
  const { data: rounds, error, retry } = useCharityRounds();
  if (!rounds) {
    return (
      <LoadingState error={error} onRetry={retry} skeleton={<RowsSkeleton />} />
    );
  }
  const now = Date.now();
  const round = rounds.find(candidate => candidate.month === month);
  if (round && getRoundState(round, now) === 'closed') {
    return <AmountForm round={round} />;
  }
  if (listEditableMonths(now).includes(month)) {
    return <CausesForm month={month} round={round} />;
  }
  return (
    <EmptyState
      icon="calendar-remove-outline"
      title={t('editor.missingTitle')}
      body={t('editor.missingBody')}
    />
  );
};

export const RoundEditorScreen = ({
  route,
}: ScreenProps<'RoundEditor'>): ReactNode => {
  const { t } = useTranslation('charity');
  const { roundId } = route.params;
  const isMonth = monthSchema.safeParse(roundId).success;
  return (
    <RestrictedScreen
      title={isMonth ? formatMonth(roundId) : t('editor.title')}
    >
      <RoundEditor key={roundId} month={roundId} />
    </RestrictedScreen>
  );
};
