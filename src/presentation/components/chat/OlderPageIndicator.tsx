import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { OlderPageState } from '../../hooks/useLivePages';
import { formatError } from '../../i18n/formatFailure';
import { GUTTER } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { Notice } from '../common/Notice';
import { Typography } from '../common/Typography';

export const OlderPageIndicator = ({
  hasOlder,
  error,
  load,
}: OlderPageState): ReactNode => {
  const { t } = useTranslation(['common', 'chat']);
  const colors = useColors();
  const isOnline = useIsOnline();
  if (!hasOlder) {
    return null;
  }
  if (!isOnline) {
    return (
      <Typography
        variant="note"
        color="textSecondary"
        isCentered
        style={styles.indicator}
      >
        {t('chat:thread.olderOffline')}
      </Typography>
    );
  }
  if (error) {
    return (
      <Notice
        tone="danger"
        body={formatError(error)}
        actions={[{ label: t('actions.retry'), onPress: load }]}
        style={styles.indicator}
      />
    );
  }
  return (
    <ActivityIndicator
      color={colors.primary}
      aria-label={t('loading')}
      style={styles.indicator}
    />
  );
};

const styles = StyleSheet.create({ indicator: { margin: GUTTER } });
