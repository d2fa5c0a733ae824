import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/common/Icon';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { Typography } from '../../../components/common/Typography';
import { CARD_GAP, RADIUS } from '../../../theme/metrics';
import { type Section, SECTION_STYLES } from '../../../theme/sections';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';
import { SECTIONS } from '../sectionFilters';

interface Props {
  onSelect(section: Section): void;
}

export const SectionTiles = ({ onSelect }: Props): ReactNode => {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {SECTIONS.map(section => {
        const { icon, iconColor, tileColor } = SECTION_STYLES[section];
        return (
          <SpringPressable
            key={section}
            onPress={() => onSelect(section)}
            style={[styles.tile, { backgroundColor: tileColor }]}
          >
            <Icon name={icon} size={32} colorValue={iconColor} />
            <Typography
              variant="chip"
              color="onTile"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t(`sections.${section}`)}
            </Typography>
          </SpringPressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: CARD_GAP,
    marginTop: 10,
  },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    justifyContent: 'space-between',
    gap: 8,
    minHeight: 92,
    paddingVertical: 12,
    paddingLeft: 10,
    borderRadius: RADIUS.card,
  },
});
