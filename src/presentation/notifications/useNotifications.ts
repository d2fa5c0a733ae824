import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { navigationRef } from '../navigation/routes';
import { useDeviceRegistration } from './useDeviceRegistration';
import { useIncomingMessages } from './useIncomingMessages';
import { useRequestNotificationPermission } from './useRequestNotificationPermission';

const openConversation = (conversationId: string): void => {
  if (navigationRef.isReady()) {
    navigationRef.navigate('Conversation', { conversationId });
    return;
  }
  // On a cold start, the press arrives before the navigator has mounted.
  const removeListener = navigationRef.addListener('ready', () => {
    removeListener();
    openConversation(conversationId);
  });
};

export const useNotifications = (): void => {
  const { notificationTray, outbox, pushChannel } = useServices();
  const requestPermission = useRequestNotificationPermission();

  useDeviceRegistration();
  useIncomingMessages();
  useEffect(
    () => notificationTray.onPress(openConversation),
    [notificationTray],
  );
  useEffect(() => pushChannel?.onOpen(openConversation), [pushChannel]);

  useEffect(
    () =>
      outbox.onSettled(({ operation: { kind } }) => {
        // From here on, the member is waiting for someone to write.
        if (kind === 'sendMessage' || kind === 'publishListing') {
          requestPermission();
        }
      }),
    [outbox, requestPermission],
  );
};
