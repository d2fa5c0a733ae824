import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Position } from '../../../../domain/models/place';
import { SectionCard } from '../../../components/common/SectionCard';
import { Typography } from '../../../components/common/Typography';
import { useServices } from '../../../context/ServicesContext';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/useTheme';

/** Covers every point that rounds to the stored position. */
const AREA_RADIUS_METERS = 1500;
const FILL_ALPHA_HEX = '26';

export const AreaCard = ({ center }: { center: Position }): ReactNode => {
  const { t } = useTranslation('listing');
  const colors = useColors();
  const { AreaMap } = useServices().views;
  if (!AreaMap) {
    return null;
  }
  return (
    <SectionCard title={t('area.title')}>
      <AreaMap
        center={center}
        radiusMeters={AREA_RADIUS_METERS}
        strokeColor={colors.primary}
        fillColor={`${colors.primary}${FILL_ALPHA_HEX}`}
        style={styles.map}
      />
      <Typography variant="note" color="textSecondary">
        {t('area.note')}
      </Typography>
    </SectionCard>
  );
};

const styles = StyleSheet.create({
  map: { height: 150, overflow: 'hidden', borderRadius: RADIUS.input },
});
