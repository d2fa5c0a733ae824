import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { GUTTER, RADIUS } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { IconButton } from './IconButton';
import { registerOpenSheet } from './SheetHost';
import { Typography } from './Typography';
import { useCloseOnBlur } from './useCloseOnBlur';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays below the scrolling content, and makes the sheet tall. */
  footer?: ReactNode;
}

const TALL_SNAP_POINTS = ['92%'];

const Backdrop = (props: BottomSheetBackdropProps): ReactNode => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    accessibilityHint={null}
  />
);

// The library's background announces itself as an English slider.
const Background = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View style={style} />
);

/** A bottom sheet that is open while it is mounted. */
export const Sheet = ({
  title,
  onClose,
  children,
  footer,
}: Props): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const bottomPadding = { paddingBottom: insets.bottom + GUTTER };

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // The library leaves a sheet on screen if it unmounts before its opening animation.
    return () => modal?.dismiss();
  }, []);
  useEffect(registerOpenSheet, []);
  useCloseOnBlur(onClose);
  useHardwareBack(onClose);

  // `onDismiss` also fires after an unmount, when `onClose` would close the next sheet.
  const handleDismiss = (): void => {
    if (modalRef.current) {
      onClose();
    }
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      backgroundStyle={styles.background}
      handleComponent={null}
      enableDynamicSizing={!footer}
      snapPoints={footer ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, !footer && bottomPadding]}
        >
          <View style={styles.titleRow}>
            <Typography variant="title" role="heading" style={styles.title}>
              {title}
            </Typography>
            <IconButton
              icon="close"
              label={t('actions.close')}
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </BottomSheetModal>
  );
};

const useStyles = createStylesHook(colors => ({
  background: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { padding: GUTTER },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginBottom: 8,
  },
  title: { flex: 1 },
  footer: {
    flexDirection: 'row',
    gap: 12,
    paddingTop: 12,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
