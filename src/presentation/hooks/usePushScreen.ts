import { StackActions, useNavigation } from '@react-navigation/native';

import type { StackParams } from '../navigation/routes';

type PushScreen = <Name extends keyof StackParams>(
  name: Name,
  params: StackParams[Name],
) => void;

/** Returns a function that adds a screen to the stack, even over one of the same name. */
export const usePushScreen = (): PushScreen => {
  const navigation = useNavigation();
  return (name, params) => {
    // The second press of a double tap arrives after this screen has lost focus.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.push(name, params));
    }
  };
};
