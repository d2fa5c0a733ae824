import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Cause } from '../../../../domain/models/charity';
import { Icon } from '../../../components/common/Icon';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { Typography } from '../../../components/common/Typography';
import { GUTTER, RADIUS } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/useTheme';

interface Props {
  cause: Cause;
  voteCount: number;
  roundVoteCount: number;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

export const CauseOption = ({
  cause,
  voteCount,
  roundVoteCount,
  isSelected,
  ...pressableProps
}: Props): ReactNode => {
  const { t } = useTranslation('charity');
  const styles = useStyles();
  const percentage = Math.round(
    (100 * voteCount) / Math.max(1, roundVoteCount),
  );
  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selected]}
      {...pressableProps}
    >
      <View style={styles.row}>
        <Typography variant="button" style={styles.fill}>
          {cause.name}
        </Typography>
        <Icon
          name={isSelected ? 'check-circle' : 'radiobox-blank'}
          size={24}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      </View>
      <Typography variant="note" color="textSecondary">
        {cause.description}
      </Typography>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percentage}%` }]} />
      </View>
      <View style={styles.row}>
        <Typography variant="chip" style={styles.fill}>
          {`${t('voteCount', { count: voteCount })} · ${percentage} %`}
        </Typography>
        {isSelected && (
          <Typography variant="chip" color="primary">
            {t('ownVote')}
          </Typography>
        )}
      </View>
    </SpringPressable>
  );
};

const useStyles = createStylesHook(colors => ({
  option: {
    gap: 4,
    padding: GUTTER,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  fill: { flex: 1 },
  track: {
    marginVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  bar: {
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
