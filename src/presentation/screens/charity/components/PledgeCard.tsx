import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Gradient } from '../../../components/common/Gradient';
import { Icon } from '../../../components/common/Icon';
import { Typography } from '../../../components/common/Typography';
import { RADIUS } from '../../../theme/metrics';

export const PledgeCard = (): ReactNode => {
  const { t } = useTranslation('charity');
  return (
    <View style={styles.card}>
      <Gradient name="price" />
      <View style={styles.content}>
        <Icon name="hand-heart-outline" size={40} color="onMedia" />
        <View style={styles.texts}>
          <Typography variant="title" color="onMedia">
            {t('pledge.title')}
          </Typography>
          <Typography color="onMedia">{t('pledge.body')}</Typography>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  content: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 18 },
  texts: { flex: 1, gap: 2 },
});
