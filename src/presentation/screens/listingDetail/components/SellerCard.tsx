import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../../components/common/Icon';
import { SectionCard } from '../../../components/common/SectionCard';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { SellerSummary } from '../../../components/listingDetail/SellerSummary';
import { usePushScreen } from '../../../hooks/usePushScreen';
import { useUser } from '../../../hooks/useUser';

export const SellerCard = ({ sellerId }: { sellerId: string }): ReactNode => {
  const { t } = useTranslation('listing');
  const pushScreen = usePushScreen();
  const { data: seller } = useUser(sellerId);
  return (
    <SectionCard title={t('seller.title')}>
      <SpringPressable
        onPress={() => pushScreen('Seller', { userId: sellerId })}
        style={styles.row}
      >
        <SellerSummary seller={seller} avatarSize={48} />
        <Icon name="chevron-right" color="textSecondary" />
      </SpringPressable>
    </SectionCard>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
