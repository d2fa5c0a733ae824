import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../components/common/IconButton';
import { Notice } from '../../../components/common/Notice';
import { useSettingsStore } from '../../../store/settingsStore';

export const WelcomeCard = (): ReactNode => {
  const { t } = useTranslation('home');
  const isDismissed = useSettingsStore(state => state.isWelcomeDismissed);
  if (isDismissed) {
    return null;
  }
  return (
    <Notice
      tone="tip"
      icon="handshake-outline"
      title={t('welcome.title')}
      body={t('welcome.body')}
      style={styles.card}
      trailing={
        <IconButton
          icon="close"
          label={t('welcome.dismiss')}
          color="tip"
          background="transparent"
          onPress={() =>
            useSettingsStore.setState({ isWelcomeDismissed: true })
          }
        />
      }
    />
  );
};

const styles = StyleSheet.create({ card: { paddingRight: 2 } });
