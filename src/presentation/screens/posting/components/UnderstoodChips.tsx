import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { readSellerText } from '../../../../domain/posting/readSellerText';
import { Chip } from '../../../components/common/Chip';
import { formatCondition, formatPrice } from '../../../i18n/formatListing';

export const UnderstoodChips = memo(
  ({ sellerText }: { sellerText: string }): ReactNode => {
    const { t } = useTranslation(['posting', 'common']);
    const { priceCents, isGiveaway, category, condition, town } =
      readSellerText(sellerText);
    const hasPrice = isGiveaway || priceCents !== null;
    const labels = [
      hasPrice ? formatPrice(isGiveaway ? null : priceCents) : null,
      category && t(`common:sections.${category}`),
      condition && formatCondition(condition, category),
      town,
    ].filter(label => label !== null);

    return (
      labels.length > 0 && (
        <View
          role="group"
          aria-label={t('sellerText.understood')}
          style={styles.chips}
        >
          {labels.map(label => (
            <Chip key={label} label={label} icon="check" isSelected />
          ))}
        </View>
      )
    );
  },
);

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginVertical: -6,
  },
});
