import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ThreadRow } from '../../../../domain/chat/buildThread';
import { Icon } from '../../../components/common/Icon';
import { Typography } from '../../../components/common/Typography';
import { formatClockTime } from '../../../i18n/formatTime';

export const DeliveryStatus = ({
  delivery,
  sentAt,
}: Pick<ThreadRow, 'delivery' | 'sentAt'>): ReactNode => {
  const { t } = useTranslation(['chat', 'common']);
  if (delivery === 'pending') {
    return (
      <>
        <Typography variant="caption" color="textSecondary">
          {t('common:pending')}
        </Typography>
        <Icon name="clock-outline" size={14} color="textSecondary" />
      </>
    );
  }
  if (delivery === 'failed') {
    return (
      <>
        <Typography variant="captionStrong" color="danger">
          {t('delivery.failed')}
        </Typography>
        <Icon name="alert-circle" size={14} color="danger" />
      </>
    );
  }
  return (
    <>
      <Typography variant="caption" color="textSecondary">
        {formatClockTime(sentAt)}
      </Typography>
      {delivery !== null && (
        <View accessible role="img" aria-label={t(`delivery.${delivery}`)}>
          <Icon
            name={delivery === 'read' ? 'check-all' : 'check'}
            size={15}
            color={delivery === 'read' ? 'primary' : 'textSecondary'}
          />
        </View>
      )}
    </>
  );
};
