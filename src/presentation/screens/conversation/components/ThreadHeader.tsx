import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common/IconButton';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { confirmAction } from '../../../store/confirmationStore';
import type { ConversationState } from '../hooks/useConversation';

export const ThreadHeader = ({
  partnerName,
  block: { isBlocked, setIsBlocked },
}: Pick<ConversationState, 'partnerName' | 'block'>): ReactNode => {
  const { t } = useTranslation(['chat', 'common']);

  const confirmBlock = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('block.title'),
      body: t('block.body', { name: partnerName }),
      confirmLabel: t('block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setIsBlocked(true);
    }
  };

  return (
    <ScreenHeader
      title={
        partnerName === null
          ? t('common:deletedUser')
          : partnerName || t('thread.title')
      }
      trailing={
        partnerName && isBlocked !== undefined ? (
          <IconButton
            icon={isBlocked ? 'account-cancel' : 'account-cancel-outline'}
            label={t(isBlocked ? 'block.undoAction' : 'block.action')}
            color={isBlocked ? 'danger' : 'textSecondary'}
            background="transparent"
            onPress={isBlocked ? () => setIsBlocked(false) : confirmBlock}
          />
        ) : null
      }
    />
  );
};
