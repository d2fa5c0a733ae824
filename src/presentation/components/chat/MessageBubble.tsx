import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { Typography } from '../common/Typography';

interface Props {
  isOutgoing: boolean;
  /** Rendered as plain text, so that a link in it is never tappable. */
  text: string;
  /** Shown above the text. */
  children?: ReactNode;
  /** Shown below the text, at the trailing edge. */
  footer?: ReactNode;
}

export const MessageBubble = ({
  isOutgoing,
  text,
  children,
  footer,
}: Props): ReactNode => {
  const styles = useStyles();
  return (
    <View
      testID="message-bubble"
      style={[styles.bubble, isOutgoing ? styles.outgoing : styles.incoming]}
    >
      {children}
      {text !== '' && <Typography selectable>{text}</Typography>}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  bubble: {
    maxWidth: '84%',
    gap: 2,
    marginVertical: 3,
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderRadius: RADIUS.bubble,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    backgroundColor: colors.incomingBubble,
  },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 4,
    backgroundColor: colors.outgoingBubble,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: 4,
  },
}));
