import type { ReactElement } from 'react';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '../../presentation/context/nativeViews';

export const Pager = ({
  initialIndex,
  onIndexChange,
  style,
  children,
}: PagerProps): ReactElement => (
  <PagerView
    initialPage={initialIndex}
    onPageSelected={event => onIndexChange(event.nativeEvent.position)}
    style={style}
  >
    {children}
  </PagerView>
);
