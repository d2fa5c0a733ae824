import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  findMonthWithoutRound,
  getRoundState,
  sumVotes,
} from '../../../../domain/charity/rounds';
import type { CharityRound } from '../../../../domain/models/charity';
import { Button } from '../../../components/common/Button';
import { ListRow } from '../../../components/common/ListRow';
import { LoadingState } from '../../../components/common/LoadingState';
import { Notice } from '../../../components/common/Notice';
import { SectionCard } from '../../../components/common/SectionCard';
import { RowsSkeleton } from '../../../components/skeletons/RowsSkeleton';
import { useCharityRounds } from '../../../hooks/useCharityRounds';
import { formatEuros } from '../../../i18n/formatListing';
import { formatMonth } from '../../../i18n/formatMonth';
import { GUTTER } from '../../../theme/metrics';

export const RoundsSection = (): ReactNode => {
  const { t } = useTranslation('charity');
  const navigation = useNavigation();
  const { data: rounds, error, retry } = useCharityRounds();
  if (!rounds || error) {
    return (
      <LoadingState error={error} onRetry={retry} skeleton={<RowsSkeleton />} />
    );
  }
  const now = Date.now();
  const nextMonth = findMonthWithoutRound(rounds, now);

  const openEditor = (roundId: string): void =>
    navigation.navigate('RoundEditor', { roundId });

  const describeRound = (round: CharityRound): string => {
    const state = getRoundState(round, now);
    const amount =
      round.amountCents === null
        ? t('amountMissing')
        : formatEuros(round.amountCents);
    const detail =
      state === 'closed' ? amount : t('voteCount', { count: sumVotes(round) });
    return `${t(`states.${state}`)} · ${detail}`;
  };

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {nextMonth !== undefined && (
        <Button
          label={t('editor.addRound')}
          icon="plus"
          onPress={() => openEditor(nextMonth)}
        />
      )}
      {rounds.length > 0 && (
        <SectionCard>
          {rounds.map(round => (
            <ListRow
              key={round.month}
              title={formatMonth(round.month)}
              subtitle={describeRound(round)}
              onPress={() => openEditor(round.month)}
            />
          ))}
        </SectionCard>
      )}
      <Notice tone="tip" body={t('editor.carryOver')} />
    </ScrollView>
  );
};

const styles = StyleSheet.create({ content: { gap: 12, padding: GUTTER } });
