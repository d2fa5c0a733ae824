import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getUserId } from '../store/sessionStore';

/**
 * Returns a function that resolves to the member's id. For a guest it opens
 * sign-in first, and resolves to null when the guest comes back without it.
 */
export const useRequireMember = (): (() => Promise<string | null>) => {
  const navigation = useNavigation();
  return useCallback(async () => {
    if (getUserId() === null) {
      await new Promise<void>(resolve => {
        const removeListener = navigation.addListener('focus', () => {
          removeListener();
          resolve();
        });
        navigation.navigate('SignIn');
      });
    }
    return getUserId();
  }, [navigation]);
};
