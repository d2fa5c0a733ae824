import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DraftPhoto } from '../../../../domain/posting/draft';
import { Button } from '../../../components/common/Button';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { Typography } from '../../../components/common/Typography';
import { useCloseOnBlur } from '../../../components/common/useCloseOnBlur';
import type { CameraHandle } from '../../../context/nativeViews';
import { useServices } from '../../../context/ServicesContext';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { GUTTER, MAX_CONTENT_WIDTH, RADIUS } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/useTheme';
import { DraftPhotoImage } from './DraftPhotoImage';

interface Props {
  photoCount: number;
  lastPhoto: DraftPhoto | undefined;
  onCapture(uri: string): void;
  onError(): void;
  onClose(): void;
}

/** A full-screen camera that stays open for several shots. */
export const CameraModal = ({
  photoCount,
  lastPhoto,
  onCapture,
  onError,
  onClose,
}: Props): ReactNode => {
  const { t } = useTranslation('posting');
  const styles = useStyles();
  const { top: paddingTop, bottom: paddingBottom } = useSafeAreaInsets();
  const { CameraPreview } = useServices().views;
  const isForeground = useIsForeground();
  const cameraRef = useRef<CameraHandle>(null);
  const capture = useMutation({
    mutationFn: async () => cameraRef.current?.capturePhoto(),
    onSuccess: uri => uri && onCapture(uri),
    onError,
  });
  useCloseOnBlur(onClose);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      aria-label={t('camera.title')}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <View style={[styles.column, { paddingTop, paddingBottom }]}>
        <Typography
          variant="bodyStrong"
          color="onMedia"
          aria-live="polite"
          isCentered
          style={styles.counter}
        >
          {t('camera.photoCount', { photoCount })}
        </Typography>
        <CameraPreview
          ref={cameraRef}
          isActive={isForeground}
          onError={onError}
          style={styles.preview}
        />
        <View style={styles.controls}>
          <View style={styles.sideControl}>
            <View style={styles.thumbnail}>
              {lastPhoto && <DraftPhotoImage photo={lastPhoto} />}
            </View>
          </View>
          <SpringPressable
            aria-label={t('camera.shutter')}
            disabled={capture.isPending}
            onPress={capture.mutate}
            style={[styles.shutter, capture.isPending && styles.busyShutter]}
          >
            <View style={styles.shutterCore} />
          </SpringPressable>
          <View style={styles.sideControl}>
            <Button
              label={t('camera.done')}
              variant="tinted"
              isCompact
              disabled={capture.isPending}
              onPress={onClose}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
};

const useStyles = createStylesHook(colors => ({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    backgroundColor: colors.mediaBackground,
  },
  counter: { padding: GUTTER },
  preview: { flex: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: GUTTER,
  },
  sideControl: { flex: 1, alignItems: 'center' },
  thumbnail: { width: 52, height: 52, overflow: 'hidden', borderRadius: 10 },
  shutter: {
    width: 76,
    height: 76,
    padding: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: colors.onMedia,
  },
  busyShutter: { opacity: 0.45 },
  shutterCore: {
    flex: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onMedia,
  },
}));
