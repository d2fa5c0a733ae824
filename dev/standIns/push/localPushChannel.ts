import { createId } from '../../../src/domain/models/ids';
import type {
  PushChannel,
  PushMessage,
} from '../../../src/domain/ports/PushChannel';
import { sendRequest } from '../sendRequest';

const RECONNECT_DELAY_MS = 1000;

export const createLocalPushChannel = (standInUrl: string): PushChannel => {
  const pushToken = createId();
  return {
    register: async () => pushToken,
    onMessage: handler => {
      const controller = new AbortController();
      const pollMessages = async (): Promise<void> => {
        while (!controller.signal.aborted) {
          try {
            const response = await sendRequest(
              `${standInUrl}/push/${pushToken}`,
              { signal: controller.signal },
            );
            const messages: PushMessage[] = await response.json();
            messages.forEach(message => handler(message));
          } catch {
            await new Promise(resolve =>
              setTimeout(resolve, RECONNECT_DELAY_MS),
            );
          }
        }
      };
      pollMessages();
      return () => controller.abort();
    },
    // This channel displays nothing itself, so every press comes from the NotificationTray.
    onOpen: () => () => {},
  };
};
