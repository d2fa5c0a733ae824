import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's back button while `onBack` is not null. */
export const useHardwareBack = (onBack: (() => void) | null): void => {
  const latestOnBack = useRef(onBack);
  useEffect(() => {
    latestOnBack.current = onBack;
  });

  // The newest listener wins, so a new `onBack` identity must not subscribe again.
  const isEnabled = onBack !== null && Platform.OS === 'android';
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        latestOnBack.current?.();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
};
