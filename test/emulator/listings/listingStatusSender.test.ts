import { doc, getDocFromServer } from 'firebase/firestore';

import { createListingStatusSender } from '../../../src/data/outbox/listingStatusSender';
import { buildOwnerListing } from '../rules/support/listingFixtures';
import {
  getClient,
  setUpRulesEnvironment,
} from '../rules/support/rulesEnvironment';

setUpRulesEnvironment({
  'listings/bike': buildOwnerListing(),
  'listings/hiddenBike': buildOwnerListing({ status: 'hidden' }),
});

const sendStatus = (listingId, status) =>
  createListingStatusSender({ db: getClient('owner') }).changeListingStatus(
    'owner',
    { listingId, status },
  );

test.each(['reserved', 'sold', 'deleted'])(
  'a replayed change to %s counts as delivered',
  async status => {
    await sendStatus('bike', status);
    await sendStatus('bike', status);

    const listing = await getDocFromServer(
      doc(getClient('owner'), 'listings/bike'),
    );
    expect(listing.get('status')).toBe(status);
  },
);

test('a change queued before the listing was hidden is refused', async () => {
  await expect(sendStatus('hiddenBike', 'reserved')).rejects.toMatchObject({
    code: 'permissionDenied',
  });
});
