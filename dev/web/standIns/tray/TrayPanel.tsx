import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '../../../../src/presentation/components/common/Icon';
import { IconButton } from '../../../../src/presentation/components/common/IconButton';
import { Typography } from '../../../../src/presentation/components/common/Typography';
import { lightColors } from '../../../../src/presentation/theme/colors';
import {
  GUTTER,
  MAX_CONTENT_WIDTH,
} from '../../../../src/presentation/theme/metrics';
import { browserTray, pressNotification, useTrayStore } from './browserTray';

/** Takes its own space above the app, so that it covers no control. */
export const TrayPanel = (): ReactNode => {
  const notifications = useTrayStore(state => state.notifications);
  return (
    <ScrollView style={styles.panel}>
      {notifications.map(notification => (
        <View key={notification.id} style={styles.row}>
          <Icon name="bell" size={20} color="onMedia" />
          <Pressable
            role="button"
            testID="tray-notification"
            onPress={() => pressNotification(notification)}
            style={styles.texts}
          >
            <Typography variant="chip" color="onMedia" numberOfLines={1}>
              {notification.title}
            </Typography>
            <Typography variant="note" color="onMedia" numberOfLines={1}>
              {notification.body}
            </Typography>
          </Pressable>
          <IconButton
            icon="close"
            label="Zavrieť upozornenie"
            color="onMedia"
            background="transparent"
            onPress={() => browserTray.cancel([notification.id])}
          />
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: 135,
    backgroundColor: lightColors.neutralBadge,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 12,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingLeft: GUTTER,
  },
  texts: { flex: 1, paddingVertical: 8 },
});
