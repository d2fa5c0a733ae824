import { onDocumentWritten } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { CHARITY_TIME_ZONE } from '../../../src/domain/charity/months';
import { saveCharityCausesContract } from '../../../src/domain/models/callables/saveCharityCauses';
import { setCharityAmountContract } from '../../../src/domain/models/callables/setCharityAmount';
import { defineModeratorCallable } from '../moderation/defineModeratorCallable';
import type { CloudFunctions, ServerContext } from '../serverContext';
import { advanceRounds } from './advanceRounds';
import { recountVotes } from './countVotes';
import { saveCharityCauses, setCharityAmount } from './editRound';

export const createCharityFunctions = (
  context: ServerContext,
): CloudFunctions => ({
  [saveCharityCausesContract.name]: defineModeratorCallable(
    saveCharityCausesContract,
    request => saveCharityCauses(context, request),
  ),
  [setCharityAmountContract.name]: defineModeratorCallable(
    setCharityAmountContract,
    request => setCharityAmount(context, request),
  ),
  recountCharityVotes: onDocumentWritten(
    { document: 'votes/{voteId}', retry: true },
    ({ data }) =>
      recountVotes(
        context.db,
        data?.after.get('roundId') ?? data?.before.get('roundId'),
      ),
  ),
  // Hourly, so that a failed run at midnight delays the new round by an hour at most.
  advanceCharityRounds: onSchedule(
    { schedule: '0 * * * *', timeZone: CHARITY_TIME_ZONE },
    () => advanceRounds(context),
  ),
});
