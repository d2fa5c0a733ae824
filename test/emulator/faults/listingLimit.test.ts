import { createListingFunctions } from '../../../functions/src/listings/listingFunctions';
import { createOutbox } from '../../../src/data/outbox/createOutbox';
import { createSenders } from '../../../src/data/outbox/createSenders';
import { buildPhotoId } from '../../../src/domain/models/ids';
import { buildNewPhoto } from '../../support/draftBuilders';
import {
  buildListingContent,
  buildListingDocument,
} from '../../support/listingBuilders';
import { createMemoryStorage } from '../../support/memoryStorage';
import { waitUntil } from '../../support/waitUntil';
import {
  getClient,
  setUpRulesEnvironment,
} from '../rules/support/rulesEnvironment';
import { createIsolatedServer } from '../support/isolatedServer';

const HOUR_MS = 60 * 60 * 1000;
const createdAt = new Date(Date.now() - HOUR_MS);

setUpRulesEnvironment(
  Object.fromEntries(
    Array.from({ length: 49 }, (_, index) => [
      `listings/listing${index + 1}`,
      buildListingDocument({ sellerId: 'owner', createdAt }),
    ]),
  ),
);

const buildPublishOperation = listingId => ({
  kind: 'publishListing',
  listingId,
  content: buildListingContent('owner', {
    photoIds: [buildPhotoId('owner', listingId)],
  }),
  newPhotos: [buildNewPhoto(listingId, { isUploaded: true })],
});

/** The emulator runs no trigger in an isolated project, so this calls the deployed handler. */
const publishAndRunTrigger = async (outbox, server, listingId) => {
  const reference = server.db.doc(`listings/${listingId}`);
  const before = await reference.get();
  await outbox.enqueue('owner', buildPublishOperation(listingId));
  await waitUntil(() => expect(outbox.getEntries()).toEqual([]));
  await createListingFunctions(server).processListingWrite.run({
    data: { before, after: await reference.get() },
    params: { listingId },
  });
};

it('refuses the 51st listing of a day and keeps it in the outbox', async () => {
  const db = getClient('owner');
  const server = createIsolatedServer({}, db.app.options.projectId);
  const outbox = createOutbox({
    storage: createMemoryStorage(),
    senders: createSenders({ db }),
    crashReporter: { reportError: jest.fn() },
  });
  outbox.setConnection({ userId: 'owner', isOnline: true });
  await publishAndRunTrigger(outbox, server, 'listing50');

  const operation = buildPublishOperation('listing51');
  await outbox.enqueue('owner', operation);
  await waitUntil(() =>
    expect(outbox.getEntries()).toMatchObject([
      { operation, failure: { code: 'permissionDenied' } },
    ]),
  );
});
