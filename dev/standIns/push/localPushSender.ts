import type { PushSender } from '../../../functions/src/serverPorts';
import { sendRequest } from '../sendRequest';

export const createLocalPushSender = (standInUrl: string): PushSender => ({
  sendPush: async (pushToken, message) => {
    await sendRequest(`${standInUrl}/push/${encodeURIComponent(pushToken)}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(message),
    });
  },
});
