import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LIMITS } from '../../../../domain/models/limits';
import { Notice } from '../../../components/common/Notice';
import { formatError } from '../../../i18n/formatFailure';
import { useUserId } from '../../../store/sessionStore';
import { GUTTER } from '../../../theme/metrics';
import { restartFavoritesListener } from '../hooks/useFavoritesSync';

interface Props {
  favoriteCount: number;
  syncError: unknown;
}

export const FavoritesNotices = ({
  favoriteCount,
  syncError,
}: Props): ReactNode => {
  const { t } = useTranslation(['favorites', 'common']);
  const navigation = useNavigation();
  const isGuest = useUserId() === null;
  if (favoriteCount === 0) {
    return null;
  }
  return (
    <>
      {syncError !== null && (
        <Notice
          tone="danger"
          body={formatError(syncError)}
          actions={[
            {
              label: t('common:actions.retry'),
              onPress: restartFavoritesListener,
            },
          ]}
          style={styles.notice}
        />
      )}
      {favoriteCount >= LIMITS.maxFavoriteCount && (
        <Notice tone="warning" body={t('limitReached')} style={styles.notice} />
      )}
      {isGuest && (
        <Notice
          tone="tip"
          icon="cellphone"
          body={t('guestHint')}
          actions={[
            {
              label: t('common:actions.signIn'),
              onPress: () => navigation.navigate('SignIn'),
            },
          ]}
          style={styles.notice}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginBottom: 12 },
});
