import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SendRestriction } from '../../../../domain/chat/getSendRestriction';
import { Notice } from '../../../components/common/Notice';
import { formatRetryTime } from '../../../i18n/formatFailure';
import { formatDate } from '../../../i18n/formatTime';
import { GUTTER } from '../../../theme/metrics';

interface Props {
  restriction: SendRestriction;
  onUnblock(): void;
}

export const RestrictionNotice = ({
  restriction,
  onUnblock,
}: Props): ReactNode => {
  const { t } = useTranslation('chat');
  const formatRestriction = (): string => {
    switch (restriction.kind) {
      case 'closed':
        return t('restrictions.closed', {
          date: formatDate(restriction.readableUntil),
        });
      case 'paused':
        return t('restrictions.paused', {
          retryTime: formatRetryTime(restriction.retryAt),
        });
      default:
        return t(`restrictions.${restriction.kind}`);
    }
  };
  return (
    <Notice
      tone={restriction.kind === 'paused' ? 'warning' : 'tip'}
      icon={restriction.kind === 'paused' ? 'timer-sand' : 'lock-outline'}
      body={formatRestriction()}
      actions={
        restriction.kind === 'blocked'
          ? [{ label: t('block.undo'), onPress: onUnblock }]
          : []
      }
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginVertical: 10 },
});
