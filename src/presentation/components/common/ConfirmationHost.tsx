import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { useConfirmationStore } from '../../store/confirmationStore';
import { RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { Button } from './Button';
import { Typography } from './Typography';

/** Displays the dialog that `confirmAction` opens. */
export const ConfirmationHost = (): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmation = useConfirmationStore(state => state.confirmation);
  if (!confirmation) {
    return null;
  }
  const { title, body, confirmLabel, isDestructive, settle } = confirmation;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => settle(false)}
    >
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={styles.centered}
      >
        <View style={styles.dialog}>
          <Typography variant="title" role="heading">
            {title}
          </Typography>
          <Typography color="textSecondary" style={styles.body}>
            {body}
          </Typography>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => settle(true)}
          />
          <Button
            label={t('actions.cancel')}
            variant="plain"
            onPress={() => settle(false)}
          />
        </View>
      </ScrollView>
    </Modal>
  );
};

const useStyles = createStylesHook(colors => ({
  backdrop: { backgroundColor: colors.backdrop },
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: 6,
    padding: 22,
    paddingBottom: 12,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  body: { marginBottom: 12 },
}));
