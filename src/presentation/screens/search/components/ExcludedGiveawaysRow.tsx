import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_SAMPLED_COUNT } from '../../../../domain/search/state/sampleMatches';
import { Icon } from '../../../components/common/Icon';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { Typography } from '../../../components/common/Typography';
import { CARD_GAP, GUTTER, RADIUS } from '../../../theme/metrics';
import { SECTION_STYLES } from '../../../theme/sections';
import { createStylesHook } from '../../../theme/useTheme';
import type { SearchDispatch } from '../hooks/useSearchState';

interface Props {
  count: number;
  dispatch: SearchDispatch;
}

export const ExcludedGiveawaysRow = ({ count, dispatch }: Props): ReactNode => {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const { icon, iconColor } = SECTION_STYLES.giveaway;
  return (
    <SpringPressable
      onPress={() =>
        dispatch({ type: 'changeFilters', changes: { includeFree: true } })
      }
      style={styles.row}
    >
      <Icon name={icon} colorValue={iconColor} />
      <Typography style={styles.text}>
        {count > MAX_SAMPLED_COUNT
          ? t('giveaways.minimumCount', { minimum: MAX_SAMPLED_COUNT })
          : t('giveaways.count', { count })}
      </Typography>
      <Typography variant="label" color="primary">
        {t('giveaways.show')}
      </Typography>
    </SpringPressable>
  );
};

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: GUTTER,
    marginBottom: CARD_GAP,
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
