import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ThreadRow } from '../../../../domain/chat/buildThread';
import { looksLikeScam } from '../../../../domain/chat/looksLikeScam';
import type { Photo } from '../../../../domain/models/photo';
import { MessageBubble } from '../../../components/chat/MessageBubble';
import { Notice } from '../../../components/common/Notice';
import { PhotoImage } from '../../../components/common/PhotoImage';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { Typography } from '../../../components/common/Typography';
import { formatDate } from '../../../i18n/formatTime';
import { i18n } from '../../../i18n/i18n';
import { createStylesHook } from '../../../theme/useTheme';
import { DeliveryStatus } from './DeliveryStatus';

const PHOTO_WIDTH = 212;
const PHOTO_MIN_HEIGHT = 120;
const PHOTO_MAX_HEIGHT = 280;

const formatDay = (time: number): string => {
  if (isToday(time)) {
    return i18n.t('time.today');
  }
  return isYesterday(time) ? i18n.t('time.yesterday') : formatDate(time);
};

const getPhotoHeight = ({ width, height }: Photo): number =>
  Math.min(
    PHOTO_MAX_HEIGHT,
    Math.max(PHOTO_MIN_HEIGHT, (PHOTO_WIDTH * height) / width),
  );

const MessageRowView = ({
  text,
  photo,
  sentAt,
  delivery,
  isFirstOfDay,
}: ThreadRow): ReactNode => {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const navigation = useNavigation();
  const isOutgoing = delivery !== null;
  return (
    <View>
      {isFirstOfDay && (
        <Typography
          variant="captionStrong"
          color="textSecondary"
          isCentered
          style={styles.day}
        >
          {formatDay(sentAt)}
        </Typography>
      )}
      <MessageBubble
        isOutgoing={isOutgoing}
        text={text === '' && !photo ? t('photoRemoved') : text}
        footer={<DeliveryStatus delivery={delivery} sentAt={sentAt} />}
      >
        {photo && (
          <SpringPressable
            aria-label={t('openPhoto')}
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                photoIds: [photo.id],
                initialIndex: 0,
              })
            }
          >
            <PhotoImage
              photoId={photo.id}
              style={[styles.photo, { height: getPhotoHeight(photo) }]}
            />
          </SpringPressable>
        )}
      </MessageBubble>
      {!isOutgoing && looksLikeScam(text) && (
        <Notice
          tone="warning"
          title={t('scam.title')}
          body={t('scam.body')}
          style={styles.warning}
        />
      )}
    </View>
  );
};

export const MessageRow = memo(MessageRowView);

const useStyles = createStylesHook(colors => ({
  day: { marginTop: 14, marginBottom: 8, textTransform: 'capitalize' },
  photo: {
    width: PHOTO_WIDTH,
    marginVertical: 4,
    borderRadius: 10,
    backgroundColor: colors.skeleton,
  },
  warning: { marginVertical: 4 },
}));
