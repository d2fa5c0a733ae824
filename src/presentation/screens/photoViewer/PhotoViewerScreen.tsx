import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/common/IconButton';
import { PhotoImage } from '../../components/common/PhotoImage';
import { PhotoCounter } from '../../components/listingDetail/PhotoCounter';
import { useServices } from '../../context/ServicesContext';
import type { ScreenProps } from '../../navigation/routes';
import { GUTTER } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { ZoomView } from './components/ZoomView';

export const PhotoViewerScreen = ({
  navigation,
  route: { params },
}: ScreenProps<'PhotoViewer'>): ReactNode => {
  const { t } = useTranslation(['listing', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { Pager } = useServices().views;
  const { photoIds } = params;
  // A link may carry an index that is out of range or not a number.
  const initialIndex = photoIds[params.initialIndex] ? params.initialIndex : 0;
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  return (
    <View style={styles.viewer}>
      <StatusBar barStyle="light-content" />
      <Pager
        initialIndex={initialIndex}
        onIndexChange={setCurrentIndex}
        style={StyleSheet.absoluteFill}
      >
        {photoIds.map((photoId, index) => (
          <View key={index} style={styles.page}>
            {Math.abs(index - currentIndex) <= 1 && (
              <ZoomView>
                <PhotoImage
                  photoId={photoId}
                  label={t('photo', {
                    position: index + 1,
                    total: photoIds.length,
                  })}
                  contentFit="contain"
                  style={StyleSheet.absoluteFill}
                />
              </ZoomView>
            )}
          </View>
        ))}
      </Pager>
      <View style={[styles.topBar, { marginTop: insets.top }]}>
        <IconButton
          icon="close"
          label={t('common:actions.close')}
          color="onMedia"
          background="mediaOverlay"
          onPress={navigation.goBack}
        />
        <PhotoCounter index={currentIndex} photoCount={photoIds.length} />
      </View>
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  viewer: { flex: 1, backgroundColor: colors.mediaBackground },
  page: { width: '100%', height: '100%' },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    pointerEvents: 'box-none',
  },
}));
