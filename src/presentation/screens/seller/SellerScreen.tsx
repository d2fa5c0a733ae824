import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ID_PATTERN } from '../../../domain/models/ids';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useUser } from '../../hooks/useUser';
import type { ScreenProps } from '../../navigation/routes';
import { SellerListings } from './components/SellerListings';

export const SellerScreen = ({ route }: ScreenProps<'Seller'>): ReactNode => {
  const { t } = useTranslation('listing');
  const { userId } = route.params;
  // An id from a mistyped link may not be a valid document path.
  const isValidId = ID_PATTERN.test(userId);
  const { data: seller } = useUser(isValidId ? userId : null);
  return (
    <Screen header={<ScreenHeader title={t('seller.title')} />}>
      {!isValidId || seller === null || seller?.deleted ? (
        <EmptyState
          icon="account-off-outline"
          title={t('seller.missingTitle')}
          body={t('seller.missingBody')}
        />
      ) : (
        <SellerListings sellerId={userId} seller={seller} />
      )}
    </Screen>
  );
};
