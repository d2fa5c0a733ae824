import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** For a sheet or a Modal, which would cover a screen that a link or a notification opens. */
export const useCloseOnBlur = (onClose: () => void): void => {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('blur', () => onClose()),
    [navigation, onClose],
  );
};
