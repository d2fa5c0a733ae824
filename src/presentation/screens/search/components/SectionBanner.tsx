import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/common/Icon';
import { Typography } from '../../../components/common/Typography';
import { RADIUS } from '../../../theme/metrics';
import { type Section, SECTION_STYLES } from '../../../theme/sections';

interface Props {
  section: Section;
}

export const SectionBanner = ({ section }: Props): ReactNode => {
  const { t } = useTranslation(['common', 'home']);
  const { icon, iconColor, tileColor } = SECTION_STYLES[section];
  return (
    <View style={[styles.banner, { backgroundColor: tileColor }]}>
      <Icon name={icon} size={32} colorValue={iconColor} />
      <View style={styles.texts}>
        <Typography variant="title" color="onTile" role="heading">
          {t(`sections.${section}`)}
        </Typography>
        {section === 'giveaway' && (
          <Typography variant="note" color="onTileSecondary">
            {t('home:giveawayHint')}
          </Typography>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
});
