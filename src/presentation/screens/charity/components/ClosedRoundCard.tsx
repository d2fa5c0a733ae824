import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findWinningCauses,
  getVoteCount,
} from '../../../../domain/charity/rounds';
import type { CharityRound } from '../../../../domain/models/charity';
import { ListRow } from '../../../components/common/ListRow';
import { SectionCard } from '../../../components/common/SectionCard';
import { Typography } from '../../../components/common/Typography';
import { formatEuros } from '../../../i18n/formatListing';
import { formatMonth } from '../../../i18n/formatMonth';

export const ClosedRoundCard = ({
  round,
}: {
  round: CharityRound;
}): ReactNode => {
  const { t } = useTranslation('charity');
  const winningCauses = findWinningCauses(round);
  return (
    <SectionCard
      title={formatMonth(round.month)}
      trailing={
        round.amountCents === null ? (
          <Typography variant="note" color="textSecondary">
            {t('amountMissing')}
          </Typography>
        ) : (
          <Typography variant="title" color="success">
            {formatEuros(round.amountCents)}
          </Typography>
        )
      }
    >
      {winningCauses.map(({ id, name }) => (
        <ListRow
          key={id}
          icon="trophy-outline"
          title={name}
          subtitle={t('voteCount', { count: getVoteCount(round, id) })}
        />
      ))}
      {winningCauses.length === 0 && (
        <Typography color="textSecondary">{t('noVotes')}</Typography>
      )}
    </SectionCard>
  );
};
