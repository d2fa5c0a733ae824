import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getVoteCount, sumVotes } from '../../../../domain/charity/rounds';
import type { CharityRound } from '../../../../domain/models/charity';
import { Notice } from '../../../components/common/Notice';
import { Typography } from '../../../components/common/Typography';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useRequireMember } from '../../../hooks/useRequireMember';
import { formatMonth } from '../../../i18n/formatMonth';
import { useUserId } from '../../../store/sessionStore';
import { useVote } from '../hooks/useVote';
import { CauseOption } from './CauseOption';

export const OpenRound = ({ round }: { round: CharityRound }): ReactNode => {
  const { t } = useTranslation(['charity', 'common']);
  const isOnline = useIsOnline();
  const isGuest = useUserId() === null;
  const requireMember = useRequireMember();
  const { selectedCauseId, castVote } = useVote(round.month);
  const title = formatMonth(round.month);

  return (
    <View style={styles.round}>
      <View>
        <Typography variant="title" role="heading">
          {title}
        </Typography>
        <Typography variant="note" color="textSecondary">
          {t('votingRules')}
        </Typography>
      </View>
      {!isOnline && (
        <Notice tone="warning" icon="wifi-off" body={t('offlineNotice')} />
      )}
      {isOnline && isGuest && (
        <Notice
          tone="tip"
          body={t('guestNotice')}
          actions={[
            { label: t('common:actions.signIn'), onPress: requireMember },
          ]}
        />
      )}
      <View role="radiogroup" aria-label={title} style={styles.causes}>
        {round.causes.map(cause => (
          <CauseOption
            key={cause.id}
            cause={cause}
            voteCount={getVoteCount(round, cause.id)}
            roundVoteCount={sumVotes(round)}
            isSelected={cause.id === selectedCauseId}
            disabled={!isOnline}
            onPress={() => castVote(cause.id)}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  round: { gap: 12, marginVertical: 10 },
  causes: { gap: 12 },
});
