import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStylesHook } from '../../theme/useTheme';
import { PhotoImage } from '../common/PhotoImage';
import { SpringPressable } from '../common/SpringPressable';
import { Typography } from '../common/Typography';

interface Props {
  listingId: string;
  title: string;
  coverPhotoId: string | null | undefined;
  /** Shown under the title. */
  children: ReactNode;
  trailing?: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A thumbnail and a title that open the listing. */
export const ListingRow = ({
  listingId,
  title,
  coverPhotoId,
  children,
  trailing,
  disabled,
  style,
}: Props): ReactNode => {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <SpringPressable
      disabled={disabled}
      onPress={() => navigation.navigate('ListingDetail', { listingId })}
      style={[styles.row, style]}
    >
      <PhotoImage photoId={coverPhotoId} style={styles.photo} />
      <View style={styles.texts}>
        <Typography variant="label" numberOfLines={1}>
          {title}
        </Typography>
        {children}
      </View>
      {trailing}
    </SpringPressable>
  );
};

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  photo: {
    width: 46,
    height: 46,
    borderRadius: 10,
    backgroundColor: colors.skeleton,
  },
  texts: { flex: 1 },
}));
