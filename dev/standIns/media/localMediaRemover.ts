import type { MediaRemover } from '../../../functions/src/serverPorts';
import { sendRequest } from '../sendRequest';
import { createLocalMediaStore } from './localMediaStore';

export const createLocalMediaRemover = (standInUrl: string): MediaRemover => ({
  remove: createLocalMediaStore(standInUrl).remove,
  removeAllOwnedBy: async ownerId => {
    await sendRequest(`${standInUrl}/media/owners/${ownerId}`, {
      method: 'DELETE',
    });
  },
});
