import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORIES, CONDITIONS } from '../../../../domain/models/listing';
import {
  getFilterFormValues,
  GIVEAWAY_MODES,
} from '../../../../domain/search/state/filterForm';
import {
  NO_FILTERS,
  type SearchFilters,
} from '../../../../domain/search/state/searchQuery';
import { Button } from '../../../components/common/Button';
import { Deferred } from '../../../components/common/Deferred';
import { Sheet } from '../../../components/common/Sheet';
import { formatCondition } from '../../../i18n/formatListing';
import { useFilterForm } from '../hooks/useFilterForm';
import type { OriginRequest } from '../hooks/useOriginRequest';
import { AreaFields } from './AreaFields';
import { ChipGroup } from './ChipGroup';
import { PriceFields } from './PriceFields';

interface Props {
  filters: SearchFilters;
  originRequest: OriginRequest;
  onApply(filters: SearchFilters): void;
  onClose(): void;
}

/** Edits stay a draft until they are applied. */
export const FilterSheet = ({
  filters,
  originRequest,
  onApply,
  onClose,
}: Props): ReactNode => {
  const { t } = useTranslation(['search', 'common']);
  const form = useFilterForm(filters);
  const { control, handleSubmit, reset, setValue } = form;
  const [giveawayMode, category, condition] = useWatch({
    control,
    name: ['giveawayMode', 'category', 'condition'],
  });

  const applyFilters = handleSubmit(validFilters => {
    onClose();
    onApply(validFilters);
  });

  const footer = (
    <>
      <Button
        label={t('filters.clear')}
        variant="outlined"
        onPress={() => reset(getFilterFormValues(NO_FILTERS))}
        style={styles.footerButton}
      />
      <Button
        label={t('filters.apply')}
        onPress={applyFilters}
        style={styles.footerButton}
      />
    </>
  );

  return (
    <Sheet title={t('filters.title')} onClose={onClose} footer={footer}>
      <View style={styles.sections}>
        <View style={styles.section}>
          <ChipGroup
            title={t('filters.price')}
            values={GIVEAWAY_MODES}
            selectedValue={giveawayMode}
            getLabel={mode => t(`giveawayModes.${mode}`)}
            onSelect={mode => setValue('giveawayMode', mode)}
          />
          <PriceFields form={form} onSubmit={applyFilters} />
        </View>
        <Deferred>
          <View style={styles.section}>
            <AreaFields form={form} originRequest={originRequest} />
          </View>
          <ChipGroup
            title={t('filters.condition')}
            values={[null, ...CONDITIONS]}
            selectedValue={condition}
            getLabel={value =>
              value
                ? formatCondition(value, category)
                : t('filters.anyCondition')
            }
            onSelect={value => setValue('condition', value)}
          />
          <ChipGroup
            title={t('filters.category')}
            values={[null, ...CATEGORIES]}
            selectedValue={category}
            getLabel={value =>
              value ? t(`common:sections.${value}`) : t('filters.anyCategory')
            }
            onSelect={value => setValue('category', value)}
          />
        </Deferred>
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  sections: { gap: 18 },
  section: { gap: 8 },
  footerButton: { flex: 1 },
});
