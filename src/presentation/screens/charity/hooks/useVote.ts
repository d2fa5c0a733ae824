import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Vote } from '../../../../domain/models/charity';
import { useServices } from '../../../context/ServicesContext';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useRequireMember } from '../../../hooks/useRequireMember';
import { queryClient } from '../../../store/queryCache';
import { useUserId } from '../../../store/sessionStore';
import { showErrorToast, showToast } from '../../../store/toastStore';

interface VoteState {
  /** The cause being saved, or else the stored one. */
  selectedCauseId: string | undefined;
  castVote(causeId: string): Promise<void>;
}

export const useVote = (roundId: string): VoteState => {
  const { t } = useTranslation('charity');
  const { charity } = useServices().repositories;
  const userId = useUserId();
  const requireMember = useRequireMember();
  const { data: storedVote } = useLiveQuery<Vote | null>(
    ['vote', roundId, userId],
    userId === null
      ? null
      : observer => charity.watchVote(roundId, userId, observer),
  );
  const request = useMutation({
    mutationFn: charity.castVote,
    // Mutations of one scope run in order, so the last tap wins.
    scope: { id: 'vote' },
    onError: showErrorToast,
  });

  const confirmVote = (vote: Vote): void => {
    // The listener reports a transaction's write only after its commit.
    queryClient.setQueryData(['vote', roundId, vote.userId], vote);
    showToast(t('voteSaved'));
  };

  return {
    selectedCauseId: (request.isPending ? request.variables : storedVote)
      ?.causeId,
    castVote: async causeId => {
      const voterId = await requireMember();
      if (voterId !== null) {
        const vote = { roundId, userId: voterId, causeId };
        request.mutate(vote, { onSuccess: () => confirmVote(vote) });
      }
    },
  };
};
