import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { LIMITS } from '../../../../domain/models/limits';
import type { LocalPhoto } from '../../../../domain/models/photo';
import { Composer } from '../../../components/chat/Composer';
import { IconButton } from '../../../components/common/IconButton';
import { LocalPhotoImage } from '../../../components/common/PhotoImage';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/useTheme';
import { usePhotoAttachment } from '../hooks/usePhotoAttachment';
import { getMessageDraft, saveMessageDraft } from '../messageDraftStore';

interface Props {
  conversationId: string;
  isSendDisabled: boolean;
  onSend(text: string, photo: LocalPhoto | null): Promise<void>;
}

export const MessageComposer = ({
  conversationId,
  isSendDisabled,
  onSend,
}: Props): ReactNode => {
  const { t } = useTranslation(['chat', 'common']);
  const colors = useColors();
  const { photo, isPreparing, pickPhoto, clearPhoto } = usePhotoAttachment();

  const renderAttachment = (): ReactNode => {
    if (isPreparing) {
      return (
        <ActivityIndicator
          color={colors.primary}
          aria-label={t('common:loading')}
          style={styles.thumbnail}
        />
      );
    }
    return (
      photo && (
        <View style={styles.attachment}>
          <LocalPhotoImage
            localId={photo.localId}
            label={t('photo')}
            style={styles.thumbnail}
          />
          <IconButton
            icon="close"
            label={t('composer.removePhoto')}
            onPress={clearPhoto}
          />
        </View>
      )
    );
  };

  return (
    <Composer
      placeholder={t('composer.placeholder')}
      maxLength={LIMITS.messageMaxLength}
      initialText={getMessageDraft(conversationId)}
      onChangeText={text => saveMessageDraft(conversationId, text)}
      isSendDisabled={isSendDisabled || isPreparing}
      onSend={async text => {
        await onSend(text, photo);
        clearPhoto();
      }}
      attachment={renderAttachment()}
      leading={
        <IconButton
          icon="image-plus-outline"
          label={t('composer.attachPhoto')}
          color="primary"
          background="tint"
          disabled={isPreparing}
          onPress={pickPhoto}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  attachment: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS.input },
});
