import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListingContent } from '../../../domain/models/listing';
import {
  formatCondition,
  formatLocation,
  formatPrice,
} from '../../i18n/formatListing';
import { formatAge } from '../../i18n/formatTime';
import { useOrigin } from '../../store/locationStore';
import { RADIUS } from '../../theme/metrics';
import { SECTION_STYLES } from '../../theme/sections';
import { createStylesHook } from '../../theme/useTheme';
import { Badge, type BadgeContent } from '../common/Badge';
import { Gradient } from '../common/Gradient';
import { Icon, type IconName } from '../common/Icon';
import { SectionCard } from '../common/SectionCard';
import { Typography } from '../common/Typography';
import { EditLink } from './EditLink';

interface Props {
  content: Pick<
    ListingContent,
    'title' | 'priceCents' | 'condition' | 'category' | 'town' | 'lat' | 'lng'
  >;
  /** Absent before the listing is published. */
  createdAt?: number;
  badge?: BadgeContent;
  onEdit?(): void;
}

const Fact = ({ icon, text }: { icon: IconName; text: string }): ReactNode => {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Typography variant="chip" color="textSecondary" style={styles.factText}>
        {text}
      </Typography>
    </View>
  );
};

export const HeaderCard = ({
  content,
  createdAt,
  badge,
  onEdit,
}: Props): ReactNode => {
  const { t } = useTranslation();
  const styles = useStyles();
  const origin = useOrigin();
  const { title, priceCents, condition, category } = content;
  return (
    <SectionCard>
      {badge && <Badge {...badge} style={styles.badge} />}
      <View style={styles.priceRow}>
        <View style={[styles.price, priceCents === null && styles.freePrice]}>
          {priceCents !== null && <Gradient name="price" />}
          <Typography variant="title" color="onMedia">
            {formatPrice(priceCents)}
          </Typography>
        </View>
        {condition && (
          <View style={styles.condition}>
            <Typography variant="chip">
              {formatCondition(condition, category)}
            </Typography>
          </View>
        )}
      </View>
      <Typography variant="title" role="heading" selectable>
        {title}
      </Typography>
      <View style={styles.facts}>
        <Fact
          icon="map-marker-outline"
          text={formatLocation(content, origin)}
        />
        {createdAt !== undefined && (
          <Fact icon="clock-outline" text={formatAge(createdAt)} />
        )}
        <Fact
          icon={SECTION_STYLES[category].icon}
          text={t(`sections.${category}`)}
        />
      </View>
      {onEdit && <EditLink section="details" onPress={onEdit} />}
    </SectionCard>
  );
};

const useStyles = createStylesHook(colors => ({
  // Over the photo, so that a badge that comes and goes does not shift the layout.
  badge: { position: 'absolute', left: 0, top: -36 },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    marginBottom: 4,
  },
  price: {
    marginRight: 'auto',
    paddingHorizontal: 22,
    paddingVertical: 9,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
  freePrice: { backgroundColor: colors.freeBadge },
  condition: {
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 6 },
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
  },
  factText: { flexShrink: 1 },
}));
