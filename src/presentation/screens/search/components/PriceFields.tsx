import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '../../../components/forms/FormTextField';
import type { FilterForm } from '../hooks/useFilterForm';

interface Props {
  form: FilterForm;
  onSubmit(): void;
}

const FIELD_NAMES = ['minPrice', 'maxPrice'] as const;

export const PriceFields = ({
  form: { control, getFieldState, trigger },
  onSubmit,
}: Props): ReactNode => {
  const { t } = useTranslation('search');
  const maxPrice = useWatch({ control, name: 'maxPrice' });

  // An inverted range is reported on `minPrice`, but either field can correct it.
  useEffect(() => {
    if (getFieldState('minPrice').invalid) {
      trigger('minPrice');
    }
  }, [maxPrice, getFieldState, trigger]);

  return (
    <View style={styles.row}>
      {FIELD_NAMES.map(name => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(`filters.${name}`)}
          inputMode="decimal"
          isInSheet
          onSubmitEditing={() => onSubmit()}
          containerStyle={styles.field}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  field: { flex: 1 },
});
