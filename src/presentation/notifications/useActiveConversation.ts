import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { clearNotificationGroup } from '../../domain/notifications/messageNotifier';
import { useServices } from '../context/ServicesContext';
import { useIsForeground } from '../hooks/useIsForeground';
import { useActiveConversationStore } from './notificationStores';

/** Suppresses and clears the thread's notifications while it is on screen. Returns whether it is. */
export const useActiveConversation = (conversationId: string): boolean => {
  const { crashReporter, notificationTray } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isActive = isFocused && isForeground;

  useEffect(() => {
    if (!isActive) {
      return;
    }
    useActiveConversationStore.setState({ conversationId });
    clearNotificationGroup(notificationTray, conversationId).catch(
      crashReporter.reportError,
    );
    return () => useActiveConversationStore.setState({ conversationId: null });
  }, [conversationId, crashReporter, isActive, notificationTray]);

  return isActive;
};
