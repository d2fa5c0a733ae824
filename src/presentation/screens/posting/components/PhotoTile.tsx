import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type DraftPhoto, isNewPhoto } from '../../../../domain/posting/draft';
import { Badge } from '../../../components/common/Badge';
import { Icon } from '../../../components/common/Icon';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { MIN_TARGET_SIZE, RADIUS } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/useTheme';
import { DraftPhotoImage } from './DraftPhotoImage';
import { HOLD_DURATION_MS } from './DraggableTile';
import { UploadOverlay } from './UploadOverlay';

interface Props {
  photo: DraftPhoto;
  index: number;
  onPress(): void;
  onRemove(): void;
}

/** A touch stops counting as a press just before it starts a drag. */
const MAX_PRESS_DURATION_MS = HOLD_DURATION_MS - 60;

export const PhotoTile = ({
  photo,
  index,
  onPress,
  onRemove,
}: Props): ReactNode => {
  const { t } = useTranslation('posting');
  const styles = useStyles();
  const isCover = index === 0;
  const number = index + 1;
  return (
    <View style={styles.tile}>
      <SpringPressable
        aria-label={
          isCover ? t('photos.coverName') : t('photos.name', { number })
        }
        onPress={onPress}
        onLongPress={() => {}}
        delayLongPress={MAX_PRESS_DURATION_MS}
        style={styles.photo}
      >
        <DraftPhotoImage photo={photo} />
        {isCover && (
          <Badge
            label={t('photos.cover')}
            tone="neutral"
            style={styles.badge}
          />
        )}
      </SpringPressable>
      {isNewPhoto(photo) && (
        <UploadOverlay localId={photo.localId} photoNumber={number} />
      )}
      <SpringPressable
        aria-label={t('photos.remove', { number })}
        onPress={onRemove}
        style={styles.removeTarget}
      >
        <View style={styles.removeCircle}>
          <Icon name="close" size={16} color="onMedia" />
        </View>
      </SpringPressable>
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    backgroundColor: colors.skeleton,
  },
  photo: { flex: 1 },
  badge: { position: 'absolute', left: 8, bottom: 8 },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeCircle: {
    padding: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mediaOverlay,
  },
}));
