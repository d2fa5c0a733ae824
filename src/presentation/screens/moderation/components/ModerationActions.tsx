import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getNextStatuses } from '../../../../domain/listings/statusTransitions';
import {
  type ListingStatus,
  REPORT_REASONS,
} from '../../../../domain/models/listing';
import { Button } from '../../../components/common/Button';
import { OptionSheet } from '../../../components/common/OptionSheet';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useModerateListing } from '../hooks/useModerateListing';

interface Props {
  listingId: string;
  /** Undefined for a missing listing. */
  status: ListingStatus | undefined;
  canDismiss: boolean;
}

export const ModerationActions = ({
  listingId,
  status,
  canDismiss,
}: Props): ReactNode => {
  const { t } = useTranslation('moderation');
  const isOnline = useIsOnline();
  const { pendingAction, moderateListing } = useModerateListing();
  const [isChoosingReason, setIsChoosingReason] = useState(false);
  const nextStatuses = status ? getNextStatuses('moderator', status) : [];
  const buttonProps = {
    isCompact: true,
    disabled: !isOnline || pendingAction !== null,
    style: styles.button,
  };

  return (
    <View style={styles.row}>
      {canDismiss && (
        <Button
          {...buttonProps}
          label={t('queue.dismiss')}
          variant="tinted"
          isLoading={pendingAction === 'dismiss'}
          onPress={() => moderateListing({ action: 'dismiss', listingId })}
        />
      )}
      {nextStatuses.includes('hidden') && (
        <Button
          {...buttonProps}
          label={t('queue.hide')}
          icon="eye-off-outline"
          variant="danger"
          isLoading={pendingAction === 'hide'}
          onPress={() => setIsChoosingReason(true)}
        />
      )}
      {nextStatuses.includes('active') && (
        <Button
          {...buttonProps}
          label={t('queue.restore')}
          icon="eye-outline"
          variant="outlined"
          isLoading={pendingAction === 'restore'}
          onPress={() => moderateListing({ action: 'restore', listingId })}
        />
      )}
      {isChoosingReason && (
        <OptionSheet
          title={t('queue.chooseReason')}
          options={REPORT_REASONS.map(value => ({
            value,
            title: t(`reasons.${value}`),
          }))}
          selectedValue={null}
          onSelect={reason =>
            moderateListing({ action: 'hide', listingId, reason })
          }
          onClose={() => setIsChoosingReason(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, marginTop: 4 },
  button: { flex: 1 },
});
