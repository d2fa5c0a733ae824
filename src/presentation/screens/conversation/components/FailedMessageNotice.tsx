import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OutgoingMessage } from '../../../../domain/chat/outgoingMessages';
import { Notice } from '../../../components/common/Notice';
import { useServices } from '../../../context/ServicesContext';
import { formatFailure } from '../../../i18n/formatFailure';
import { GUTTER } from '../../../theme/metrics';

export const FailedMessageNotice = ({
  entryId,
  failure,
  photo,
}: OutgoingMessage): ReactNode => {
  const { t } = useTranslation(['chat', 'common']);
  const { mediaStore, outbox } = useServices();
  if (!failure) {
    return null;
  }

  const discardMessage = (): void => {
    outbox.discard(entryId);
    // Only a refusal proves that no stored message refers to the uploaded file.
    if (photo && ['permissionDenied', 'rateLimited'].includes(failure.code)) {
      // If this fails, the file is removed with the account.
      mediaStore?.remove(photo.id).catch(() => {});
    }
  };

  return (
    <Notice
      tone="danger"
      title={
        failure.code === 'permissionDenied'
          ? t('refused')
          : formatFailure(failure)
      }
      body={t('failureBlocksQueue')}
      actions={[
        {
          label: t('common:actions.retry'),
          onPress: () => outbox.retry(entryId),
        },
        { label: t('common:actions.discard'), onPress: discardMessage },
      ]}
      style={styles.notice}
    />
  );
};

const styles = StyleSheet.create({ notice: { marginHorizontal: GUTTER } });
