import { memo, type ReactNode, useState } from 'react';
import { type FieldError, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CATEGORIES,
  type Condition,
  CONDITIONS,
} from '../../../../domain/models/listing';
import { buildListingLocation } from '../../../../domain/posting/listingForm';
import {
  type Option,
  OptionSheet,
} from '../../../components/common/OptionSheet';
import { SelectField } from '../../../components/forms/SelectField';
import { TownPicker } from '../../../components/location/TownPicker';
import { formatFieldError } from '../../../i18n/formatFailure';
import { formatCondition } from '../../../i18n/formatListing';
import { SECTION_STYLES } from '../../../theme/sections';
import type { ListingFieldProps } from '../hooks/useListingForm';
import { AutofillMark } from './AutofillMark';

interface PickerFieldProps {
  name: 'location' | 'category' | 'condition';
  valueLabel: string | null;
  error: FieldError | undefined;
  isAutofilled: boolean;
  renderPicker(closePicker: () => void): ReactNode;
}

const PickerField = ({
  name,
  valueLabel,
  error,
  isAutofilled,
  renderPicker,
}: PickerFieldProps): ReactNode => {
  const { t } = useTranslation('posting');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t(`fields.${name}`)}
        labelAccessory={isAutofilled && <AutofillMark />}
        valueLabel={valueLabel}
        placeholder={t('fields.choose')}
        error={formatFieldError(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderPicker(() => setIsOpen(false))}
    </>
  );
};

export const LocationField = memo(
  ({ control, isAutofilled }: ListingFieldProps): ReactNode => {
    const { t } = useTranslation('posting');
    const { field, fieldState } = useController({ control, name: 'location' });
    return (
      <PickerField
        name="location"
        valueLabel={field.value?.town ?? null}
        error={fieldState.error}
        isAutofilled={isAutofilled}
        renderPicker={closePicker => (
          <TownPicker
            hint={t('fields.locationHint')}
            onSelect={town => field.onChange(buildListingLocation(town))}
            onClose={closePicker}
          />
        )}
      />
    );
  },
);

export const CategoryField = memo(
  ({ control, isAutofilled }: ListingFieldProps): ReactNode => {
    const { t } = useTranslation(['posting', 'common']);
    const { field, fieldState } = useController({ control, name: 'category' });
    return (
      <PickerField
        name="category"
        valueLabel={field.value && t(`common:sections.${field.value}`)}
        error={fieldState.error}
        isAutofilled={isAutofilled}
        renderPicker={closePicker => (
          <OptionSheet
            title={t('fields.category')}
            options={CATEGORIES.map(value => ({
              value,
              title: t(`common:sections.${value}`),
              icon: SECTION_STYLES[value].icon,
            }))}
            selectedValue={field.value}
            onSelect={field.onChange}
            onClose={closePicker}
          />
        )}
      />
    );
  },
);

export const ConditionField = memo(
  ({ control, isAutofilled }: ListingFieldProps): ReactNode => {
    const { t } = useTranslation('posting');
    const { field, fieldState } = useController({ control, name: 'condition' });
    const category = useWatch({ control, name: 'category' });
    const isOptional = category === 'animals';
    const options: Option<Condition | null>[] = [
      ...(isOptional ? [{ value: null, title: t('fields.unspecified') }] : []),
      ...CONDITIONS.map(value => ({
        value,
        title: formatCondition(value, category),
      })),
    ];
    const selectedOption = options.find(({ value }) => value === field.value);
    return (
      <PickerField
        name="condition"
        valueLabel={selectedOption?.title ?? null}
        error={isOptional ? undefined : fieldState.error}
        isAutofilled={isAutofilled}
        renderPicker={closePicker => (
          <OptionSheet
            title={t('fields.condition')}
            options={options}
            selectedValue={field.value}
            onSelect={field.onChange}
            onClose={closePicker}
          />
        )}
      />
    );
  },
);
