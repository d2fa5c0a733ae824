import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Listing } from '../../../../domain/models/listing';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { Typography } from '../../../components/common/Typography';
import { useOwnerActions } from '../../../hooks/useOwnerActions';
import { GUTTER } from '../../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';
import { createStylesHook } from '../../../theme/useTheme';
import { useOpenConversation } from '../hooks/useOpenConversation';

interface Props {
  listing: Listing;
}

export const BuyerActionBar = ({ listing }: Props): ReactNode => {
  const { t } = useTranslation('listing');
  const styles = useStyles();
  const navigation = useNavigation();
  const openConversation = useOpenConversation(listing);

  const openAssistant = (): void =>
    navigation.dispatch(
      StackActions.popTo('Tabs', {
        screen: 'Assistant',
        params: { listingId: listing.id },
      }),
    );

  return (
    <View style={[styles.bar, styles.buyerBar]}>
      <IconButton
        icon="creation-outline"
        label={t('askAssistant')}
        color="label"
        background="tint"
        onPress={openAssistant}
        style={styles.assistant}
      />
      <Button
        label={t('messageSeller')}
        icon="message-text-outline"
        onPress={openConversation}
        style={styles.message}
      />
    </View>
  );
};

export const OwnerActionBar = ({ listing }: Props): ReactNode => {
  const styles = useStyles();
  const actions = useOwnerActions(listing);
  return (
    <View style={styles.bar}>
      {actions.map(({ label, icon, isDestructive, onPress }) => {
        const color = isDestructive ? 'danger' : 'primary';
        return (
          <SpringPressable
            key={label}
            onPress={onPress}
            style={styles.ownerAction}
          >
            <Icon name={icon} size={24} color={color} />
            <Typography
              variant="captionStrong"
              color={color}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              isCentered
            >
              {label}
            </Typography>
          </SpringPressable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  buyerBar: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  assistant: { width: 52, height: 52 },
  message: { flex: 1 },
  ownerAction: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 10,
  },
}));
