import { z } from 'zod';

/** A killed app cannot withdraw its `activeConversationId`, so the hint expires. */
export const ACTIVE_HINT_TTL_MS = 60_000;

export const deviceSchema = z.object({
  pushToken: z.string().nullable(),
  notificationsEnabled: z.boolean(),
  activeConversationId: z.string().nullable(),
  updatedAt: z.number(),
});
export type Device = z.infer<typeof deviceSchema>;

/** Returns the tokens of the devices that need a push for a message sent at `sentAt`. */
export const selectPushTokens = (
  devices: Device[],
  conversationId: string,
  sentAt: number,
): string[] => {
  const isViewingConversation = (device: Device): boolean =>
    device.activeConversationId === conversationId &&
    sentAt < device.updatedAt + ACTIVE_HINT_TTL_MS;
  const pushTokens = devices
    .filter(device => device.notificationsEnabled)
    .filter(device => !isViewingConversation(device))
    .flatMap(device => device.pushToken ?? []);
  return [...new Set(pushTokens)];
};
