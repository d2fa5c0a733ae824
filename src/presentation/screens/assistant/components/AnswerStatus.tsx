import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Failure } from '../../../../domain/models/errors';
import { Notice } from '../../../components/common/Notice';
import { Typography } from '../../../components/common/Typography';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatFailure } from '../../../i18n/formatFailure';
import { GUTTER } from '../../../theme/metrics';

interface Props {
  isAnswering: boolean;
  failure: Failure | null;
  onRetry(): void;
}

export const AnswerStatus = ({
  isAnswering,
  failure,
  onRetry,
}: Props): ReactNode => {
  const { t } = useTranslation(['assistant', 'common']);
  if (!useIsOnline()) {
    return (
      <Notice
        tone="warning"
        icon="wifi-off"
        body={t('offline')}
        style={styles.status}
      />
    );
  }
  if (isAnswering) {
    return (
      <Typography
        variant="note"
        color="textSecondary"
        aria-live="polite"
        style={styles.status}
      >
        {t('thinking')}
      </Typography>
    );
  }
  return (
    failure && (
      <Notice
        tone="danger"
        body={
          failure.code === 'rateLimited'
            ? formatFailure(failure)
            : t('unavailable')
        }
        actions={[{ label: t('common:actions.retry'), onPress: onRetry }]}
        style={styles.status}
      />
    )
  );
};

const styles = StyleSheet.create({
  status: { marginHorizontal: GUTTER, marginBottom: 6 },
});
