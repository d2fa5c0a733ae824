import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Report } from '../../../../domain/models/report';
import { LoadingState } from '../../../components/common/LoadingState';
import { SectionCard } from '../../../components/common/SectionCard';
import { Typography } from '../../../components/common/Typography';
import { SkeletonBlock } from '../../../components/skeletons/SkeletonBlock';
import { useListing } from '../../../hooks/useListing';
import { formatAge } from '../../../i18n/formatTime';
import { RADIUS } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/useTheme';
import { ListingSummary } from './ListingSummary';
import { ModerationActions } from './ModerationActions';

interface Props {
  listingId: string;
  reports: Report[];
}

export const ReportedListingCard = ({
  listingId,
  reports,
}: Props): ReactNode => {
  const { t } = useTranslation('moderation');
  const styles = useStyles();
  const { listing, isUnavailable, error, retry } = useListing(listingId);
  const existingListing =
    isUnavailable || listing?.status === 'deleted' ? null : listing;
  if (!listing && !isUnavailable) {
    return (
      <LoadingState
        error={error}
        onRetry={retry}
        skeleton={
          <SkeletonBlock width="100%" height={216} radius={RADIUS.card} />
        }
      />
    );
  }
  return (
    <SectionCard>
      {existingListing ? (
        <ListingSummary listing={existingListing} />
      ) : (
        <Typography variant="bodyStrong" color="textSecondary">
          {t('queue.missingListing')}
        </Typography>
      )}
      {reports.map(({ id, reason, note, createdAt }) => (
        <View key={id} style={styles.report}>
          <Typography variant="chip" color="label">
            {`${t(`reasons.${reason}`)} · ${formatAge(createdAt)}`}
          </Typography>
          {note !== '' && <Typography variant="note">{note}</Typography>}
        </View>
      ))}
      <ModerationActions
        listingId={listingId}
        status={existingListing?.status}
        canDismiss
      />
    </SectionCard>
  );
};

const useStyles = createStylesHook(colors => ({
  report: {
    gap: 2,
    padding: 12,
    borderRadius: RADIUS.input,
    backgroundColor: colors.input,
  },
}));
