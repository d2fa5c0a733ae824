import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import {
  type DerivedValue,
  useAnimatedReaction,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CardScrim } from '../../../components/listings/CardScrim';

interface Props {
  topInset: number;
  /** The opacity of the top bar's background, which covers the scrim. */
  barOpacity: DerivedValue<number>;
}

const FADE_HEIGHT = 60;

/** Shows light status bar icons on a darkened photo until the top bar covers it. */
export const StatusBarScrim = ({ topInset, barOpacity }: Props): ReactNode => {
  const isFocused = useIsFocused();
  const [isCovered, setIsCovered] = useState(false);
  useAnimatedReaction(
    () => barOpacity.get() > 0.5,
    (isOpaque, wasOpaque) => {
      if (isOpaque !== wasOpaque) {
        scheduleOnRN(setIsCovered, isOpaque);
      }
    },
  );
  return (
    <View style={[styles.scrim, { height: topInset + FADE_HEIGHT }]}>
      {isFocused && !isCovered && <StatusBar barStyle="light-content" />}
      <CardScrim />
    </View>
  );
};

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    opacity: 0.72,
    transform: [{ scaleY: -1 }],
  },
});
