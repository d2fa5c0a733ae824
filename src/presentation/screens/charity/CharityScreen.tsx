import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRoundState } from '../../../domain/charity/rounds';
import type { CharityRound } from '../../../domain/models/charity';
import { CardColumn } from '../../components/common/CardColumn';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { Typography } from '../../components/common/Typography';
import { RowsSkeleton } from '../../components/skeletons/RowsSkeleton';
import { useCharityRounds } from '../../hooks/useCharityRounds';
import { ClosedRoundCard } from './components/ClosedRoundCard';
import { OpenRound } from './components/OpenRound';
import { PledgeCard } from './components/PledgeCard';

const RoundSections = ({ rounds }: { rounds: CharityRound[] }): ReactNode => {
  const { t } = useTranslation('charity');
  const now = Date.now();
  const openRound = rounds.find(
    round => getRoundState(round, now) === 'voting',
  );
  const closedRounds = rounds.filter(
    round => getRoundState(round, now) === 'closed',
  );
  return (
    <>
      {openRound ? (
        <OpenRound key={openRound.month} round={openRound} />
      ) : (
        <EmptyState
          icon="vote-outline"
          title={t('noRound.title')}
          body={t('noRound.body')}
        />
      )}
      {closedRounds.length > 0 && (
        <View style={styles.closedRounds}>
          <Typography variant="title" role="heading">
            {t('pastRounds')}
          </Typography>
          {closedRounds.map(round => (
            <ClosedRoundCard key={round.month} round={round} />
          ))}
        </View>
      )}
    </>
  );
};

export const CharityScreen = (): ReactNode => {
  const { t } = useTranslation('charity');
  const { data: rounds, error, retry } = useCharityRounds();
  return (
    <Screen
      header={<ScreenHeader title={t('title')} />}
      background="groupedPage"
    >
      <CardColumn>
        <PledgeCard />
        {rounds && !error ? (
          <RoundSections rounds={rounds} />
        ) : (
          <LoadingState
            error={error}
            onRetry={retry}
            skeleton={<RowsSkeleton />}
          />
        )}
      </CardColumn>
    </Screen>
  );
};

const styles = StyleSheet.create({
  closedRounds: { gap: 12 },
});
