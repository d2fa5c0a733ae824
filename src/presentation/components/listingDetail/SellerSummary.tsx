import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { User } from '../../../domain/models/user';
import { formatByPattern } from '../../i18n/formatTime';
import { Avatar } from '../common/Avatar';
import { Typography } from '../common/Typography';

interface Props {
  /** Undefined until it is loaded. */
  seller: User | null | undefined;
  avatarSize: number;
}

export const SellerSummary = ({ seller, avatarSize }: Props): ReactNode => {
  const { t } = useTranslation(['listing', 'common']);
  const fallbackName = seller?.deleted
    ? t('common:deletedUser')
    : t('seller.profile');
  return (
    <View style={styles.summary}>
      <Avatar displayName={seller?.displayName ?? null} size={avatarSize} />
      <View style={styles.texts}>
        <Typography variant="bodyStrong">
          {seller?.displayName ?? fallbackName}
        </Typography>
        {typeof seller?.createdAt === 'number' && (
          <Typography variant="note" color="textSecondary">
            {t('seller.memberSince', {
              month: formatByPattern(seller.createdAt, 'MMMM yyyy'),
            })}
          </Typography>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  texts: { flex: 1 },
});
