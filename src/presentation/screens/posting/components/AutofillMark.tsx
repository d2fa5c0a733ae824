import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/common/Icon';

/** Marks a field that was filled from the seller's sentences. */
export const AutofillMark = (): ReactNode => {
  const { t } = useTranslation('posting');
  return (
    <View accessible role="img" aria-label={t('fields.autofilled')}>
      <Icon name="auto-fix" size={16} color="accent" />
    </View>
  );
};
