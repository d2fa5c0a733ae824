import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InboxRow } from '../../../../domain/chat/buildInbox';
import { Avatar } from '../../../components/common/Avatar';
import { CountBadge } from '../../../components/common/Badge';
import { Icon } from '../../../components/common/Icon';
import { PhotoImage } from '../../../components/common/PhotoImage';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { Typography } from '../../../components/common/Typography';
import { formatAge } from '../../../i18n/formatTime';
import { GUTTER, RADIUS } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/useTheme';
import { cacheConversation } from '../../conversation/hooks/useConversation';
import { useConversationLabels } from '../hooks/useConversationLabels';

interface Props extends InboxRow {
  userId: string;
}

const ConversationRowView = ({
  id,
  userId,
  conversation,
  lastText,
  lastMessageAt,
  delivery,
  unreadCount,
  isFirstOfListing,
}: Props): ReactNode => {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { listingTitle, coverPhotoId, partnerName } = useConversationLabels(
    id,
    conversation,
    userId,
  );

  const name = partnerName ?? t('common:deletedUser');
  const text = lastText || t('photo');
  const preview = delivery === null ? text : `${t('inbox.ownPrefix')} ${text}`;
  const isUnread = unreadCount > 0;
  const formatStatus = (): string => {
    if (delivery === 'failed') {
      return t('delivery.failed');
    }
    return delivery === 'pending'
      ? t('common:pending')
      : formatAge(lastMessageAt);
  };
  const labelParts = [name, listingTitle, preview, formatStatus()];
  if (isUnread) {
    labelParts.push(t('inbox.unread', { count: unreadCount }));
  }

  const openConversation = (): void => {
    if (conversation) {
      cacheConversation(userId, conversation);
    }
    navigation.navigate('Conversation', { conversationId: id });
  };

  return (
    <View style={styles.container}>
      {isFirstOfListing && (
        <View style={styles.heading}>
          <Typography
            variant="chip"
            color="label"
            role="heading"
            numberOfLines={1}
            style={styles.fill}
          >
            {listingTitle}
          </Typography>
          {conversation?.sellerId === userId && (
            <Typography variant="caption" color="textSecondary">
              {t('inbox.ownListing')}
            </Typography>
          )}
        </View>
      )}
      <SpringPressable
        testID="conversation-row"
        aria-label={labelParts.join(', ')}
        onPress={openConversation}
        style={styles.row}
      >
        <View style={styles.photoFrame}>
          <Icon name="image-outline" color="textSecondary" />
          <PhotoImage photoId={coverPhotoId} style={styles.photo} />
          <Avatar displayName={partnerName} size={28} style={styles.avatar} />
        </View>
        <View style={styles.fill}>
          <View style={styles.line}>
            <Typography
              variant="bodyStrong"
              numberOfLines={1}
              style={styles.fill}
            >
              {name}
            </Typography>
            <Typography
              variant="caption"
              color={delivery === 'failed' ? 'danger' : 'textSecondary'}
            >
              {formatStatus()}
            </Typography>
          </View>
          <View style={styles.line}>
            <Typography
              variant={isUnread ? 'chip' : 'note'}
              color={isUnread ? 'text' : 'textSecondary'}
              numberOfLines={1}
              style={styles.fill}
            >
              {preview}
            </Typography>
            <CountBadge count={unreadCount} />
          </View>
        </View>
      </SpringPressable>
    </View>
  );
};

export const ConversationRow = memo(ConversationRowView);

const useStyles = createStylesHook(colors => ({
  container: { paddingHorizontal: GUTTER },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginTop: 6,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingVertical: 8,
  },
  photoFrame: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.skeleton,
  },
  photo: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: RADIUS.pill,
  },
  avatar: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    borderWidth: 2,
    borderColor: colors.page,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 22 },
  fill: { flex: 1 },
}));
