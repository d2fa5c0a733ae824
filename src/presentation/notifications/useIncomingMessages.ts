import { useEffect } from 'react';

import { getFailure } from '../../domain/models/errors';
import {
  clearAllNotifications,
  createMessageNotifier,
  type NotificationContent,
  type NotifierState,
} from '../../domain/notifications/messageNotifier';
import { watchIncomingMessages } from '../../domain/notifications/watchIncomingMessages';
import type { PushMessage } from '../../domain/ports/PushChannel';
import { useServices } from '../context/ServicesContext';
import { i18n } from '../i18n/i18n';
import { useSeenMessagesStore } from '../store/seenMessagesStore';
import { getUserId, useUserId } from '../store/sessionStore';
import {
  useActiveConversationStore,
  useNotificationSettingsStore,
} from './notificationStores';

const getState = (): NotifierState => ({
  userId: getUserId(),
  isEnabled: useNotificationSettingsStore.getState().isEnabled,
  activeConversationId: useActiveConversationStore.getState().conversationId,
  seenTimes: useSeenMessagesStore.getState(),
});

const formatContent = (message: PushMessage): NotificationContent => ({
  title: `${message.senderName} · ${message.listingTitle}`,
  body: message.text || i18n.t('chat:photo'),
  channelName: i18n.t('notifications:channelName'),
});

export const useIncomingMessages = (): void => {
  const { crashReporter, notificationTray, pushChannel, repositories } =
    useServices();
  const userId = useUserId();

  useEffect(() => {
    if (userId === null) {
      // The server can end a session too, without a sign-out on this device.
      clearAllNotifications(notificationTray).catch(crashReporter.reportError);
      return;
    }
    const notifyMember = createMessageNotifier({
      tray: notificationTray,
      getState,
      formatContent,
    });
    const handleMessage = (message: PushMessage): void => {
      notifyMember(message).catch(crashReporter.reportError);
    };
    if (pushChannel) {
      return pushChannel.onMessage(handleMessage);
    }
    return watchIncomingMessages(repositories.chat, userId, {
      next: handleMessage,
      error: error => {
        // A refusal is expected when the session has ended meanwhile.
        if (getFailure(error).code === 'unknown') {
          crashReporter.reportError(error);
        }
      },
    });
  }, [crashReporter, notificationTray, pushChannel, repositories, userId]);
};
