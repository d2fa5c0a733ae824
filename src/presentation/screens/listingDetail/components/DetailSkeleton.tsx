import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SectionCard } from '../../../components/common/SectionCard';
import { DetailSections } from '../../../components/listingDetail/DetailSections';
import { CAROUSEL_ASPECT_RATIO } from '../../../components/listingDetail/PhotoCarousel';
import { SkeletonBlock } from '../../../components/skeletons/SkeletonBlock';
import { RADIUS } from '../../../theme/metrics';

export const DetailSkeleton = (): ReactNode => (
  <>
    <SkeletonBlock radius={0} style={styles.photo} />
    <DetailSections>
      <SectionCard>
        <SkeletonBlock width={96} height={42} radius={RADIUS.pill} />
        <SkeletonBlock width="80%" height={22} />
        <SkeletonBlock width="60%" height={16} />
      </SectionCard>
    </DetailSections>
  </>
);

const styles = StyleSheet.create({
  photo: { aspectRatio: CAROUSEL_ASPECT_RATIO },
});
