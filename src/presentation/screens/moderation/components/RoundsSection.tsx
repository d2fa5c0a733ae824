import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findMonthWithoutRound,
  getRoundState,
  sumVotes,
} from '../../../../domain/charity/rounds';
import type { CharityRound } from '../../../../domain/models/charity';
import { Button } from '../../../components/common/Button';
import { CardColumn } from '../../../components/common/CardColumn';
import { ListRow } from '../../../components/common/ListRow';
import { LoadingState } from '../../../components/common/LoadingState';
import { MenuCard } from '../../../components/common/MenuCard';
import { Notice } from '../../../components/common/Notice';
import { RowsSkeleton } from '../../../components/skeletons/RowsSkeleton';
import { useCharityRounds } from '../../../hooks/useCharityRounds';
import { formatEuros } from '../../../i18n/formatListing';
import { formatMonth } from '../../../i18n/formatMonth';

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
    <CardColumn>
      {nextMonth !== undefined && (
        <Button
          label={t('editor.addRound')}
          icon="plus"
          onPress={() => openEditor(nextMonth)}
        />
      )}
      {rounds.length > 0 && (
        <MenuCard>
          {rounds.map(round => (
            <ListRow
              key={round.month}
              title={formatMonth(round.month)}
              subtitle={describeRound(round)}
              onPress={() => openEditor(round.month)}
            />
          ))}
        </MenuCard>
      )}
      <Notice tone="tip" body={t('editor.carryOver')} />
    </CardColumn>
  );
};
