import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { formatError } from '../../i18n/formatFailure';
import { GUTTER } from '../../theme/metrics';
import { useColors } from '../../theme/useTheme';
import { Notice } from './Notice';
import { Typography } from './Typography';

interface Props {
  error: unknown;
  onRetry(): void;
}

/** Stands in for a list's next page: a spinner, or why the page has not loaded. */
export const PageIndicator = ({ error, onRetry }: Props): ReactNode => {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Typography
        variant="note"
        color="textSecondary"
        isCentered
        style={styles.indicator}
      >
        {t('nextPageOffline')}
      </Typography>
    );
  }
  if (error) {
    return (
      <Notice
        tone="danger"
        body={formatError(error)}
        actions={[{ label: t('actions.retry'), onPress: onRetry }]}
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
