import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader read `message` when it appears. On a phone, `role="alert"` does not. */
export const useAnnouncement = (message: string | undefined): void =>
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
