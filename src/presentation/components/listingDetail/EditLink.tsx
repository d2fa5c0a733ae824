import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Button } from '../common/Button';

interface Props {
  section: 'photos' | 'details' | 'description';
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export const EditLink = ({
  section,
  onPress,
  style = styles.inCard,
}: Props): ReactNode => {
  const { t } = useTranslation('listing');
  return (
    <Button
      label={t('actions.edit')}
      aria-label={t(`edit.${section}`)}
      icon="pencil-outline"
      variant={section === 'photos' ? 'tinted' : 'plain'}
      isCompact
      onPress={onPress}
      style={style}
    />
  );
};

const styles = StyleSheet.create({
  // The 44-point target extends into the card's padding.
  inCard: { alignSelf: 'flex-end', marginVertical: -10, marginRight: -12 },
});
