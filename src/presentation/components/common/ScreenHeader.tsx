import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER, MIN_TARGET_SIZE } from '../../theme/metrics';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

interface ScreenHeaderProps extends TabHeaderProps {
  leading?: 'back' | 'close';
  /** Defaults to going back one screen. */
  onLeadingPress?(): void;
}

export const ScreenHeader = ({
  title,
  trailing,
  leading = 'back',
  onLeadingPress,
}: ScreenHeaderProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={leading === 'back' ? 'arrow-left' : 'close'}
        label={t(`actions.${leading}`)}
        background="transparent"
        onPress={onLeadingPress ?? navigation.goBack}
      />
      <Typography
        variant="title"
        role="heading"
        numberOfLines={1}
        isCentered
        style={styles.title}
      >
        {title}
      </Typography>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
};

export const TabHeader = ({ title, trailing }: TabHeaderProps): ReactNode => (
  <View style={[styles.header, styles.tabHeader]}>
    <Typography
      variant="display"
      role="heading"
      numberOfLines={1}
      style={styles.title}
    >
      {title}
    </Typography>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 60,
    paddingHorizontal: 8,
  },
  tabHeader: { paddingHorizontal: GUTTER },
  title: { flex: 1 },
  trailing: { minWidth: MIN_TARGET_SIZE },
});
