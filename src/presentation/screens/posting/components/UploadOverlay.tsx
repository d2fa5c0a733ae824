import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/common/Icon';
import { Typography } from '../../../components/common/Typography';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';
import { createStylesHook, useColors } from '../../../theme/useTheme';
import { useUploadStore } from '../store/photoUploads';

interface Props {
  localId: string;
  photoNumber: number;
}

export const UploadOverlay = ({ localId, photoNumber }: Props): ReactNode => {
  const { t } = useTranslation('posting');
  const styles = useStyles();
  const colors = useColors();
  const upload = useUploadStore(uploads => uploads[localId]);
  if (!upload) {
    return null;
  }
  const renderCaption = (text: string): ReactNode => (
    <Typography
      variant="captionStrong"
      color="onMedia"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {text}
    </Typography>
  );
  if (upload.status === 'failed') {
    return (
      <View style={styles.overlay}>
        <Icon name="cloud-alert-outline" color="onMedia" />
        {renderCaption(t('photos.notUploaded'))}
      </View>
    );
  }
  const percent = Math.round(upload.fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photos.uploading', { number: photoNumber })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.overlay}
    >
      <ActivityIndicator color={colors.onMedia} aria-hidden />
      {renderCaption(`${percent} %`)}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 16,
    backgroundColor: colors.mediaOverlay,
    pointerEvents: 'none',
  },
}));
