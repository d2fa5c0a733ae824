import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CATEGORIES } from '../../../../domain/models/listing';
import { Icon } from '../../../components/common/Icon';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { Typography } from '../../../components/common/Typography';
import { GUTTER, MIN_TARGET_SIZE, RADIUS } from '../../../theme/metrics';
import { type Section, SECTION_STYLES } from '../../../theme/sections';
import { WelcomeCard } from './WelcomeCard';

export const FeedHeader = (): ReactNode => {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const openSection = (section: Section): void =>
    navigation.navigate('Search', { section });

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.categories}
      >
        {CATEGORIES.map(category => {
          const { icon, iconColor, tileColor } = SECTION_STYLES[category];
          return (
            <SpringPressable
              key={category}
              onPress={() => openSection(category)}
              style={styles.categoryTarget}
            >
              <View style={[styles.category, { backgroundColor: tileColor }]}>
                <Icon name={icon} size={19} colorValue={iconColor} />
                <Typography variant="chip" color="onTile">
                  {t(`common:sections.${category}`)}
                </Typography>
              </View>
            </SpringPressable>
          );
        })}
      </ScrollView>
      <View style={styles.column}>
        <SpringPressable
          onPress={() => openSection('giveaway')}
          style={styles.giveaway}
        >
          <Icon
            name={SECTION_STYLES.giveaway.icon}
            size={30}
            colorValue={SECTION_STYLES.giveaway.iconColor}
          />
          <View style={styles.giveawayTexts}>
            <Typography variant="button" color="onTile">
              {t('common:sections.giveaway')}
            </Typography>
            <Typography variant="note" color="onTileSecondary">
              {t('giveawayHint')}
            </Typography>
          </View>
          <Icon name="chevron-right" color="onTile" />
        </SpringPressable>
        <WelcomeCard />
        <Typography variant="title" role="heading" style={styles.title}>
          {t('newest')}
        </Typography>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  categories: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 2,
    paddingBottom: 8,
  },
  categoryTarget: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  category: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 13,
    borderRadius: RADIUS.pill,
  },
  column: { gap: 10, paddingHorizontal: GUTTER, paddingBottom: 10 },
  giveaway: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
    backgroundColor: SECTION_STYLES.giveaway.tileColor,
  },
  giveawayTexts: { flex: 1 },
  title: { marginTop: 6 },
});
