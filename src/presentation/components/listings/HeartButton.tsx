import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Listing } from '../../../domain/models/listing';

interface Props {
  listing: Listing;
  /** `card` is small and dark, over a photo; `header` matches an IconButton on a card background. */
  variant: 'card' | 'header';
  style?: StyleProp<ViewStyle>;
}

export const HeartButton = (_props: Props): ReactNode => null;
