import { memo, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/forms/FormTextField';
import { ToggleRow } from '../../../components/forms/ToggleRow';
import type { ListingFieldProps } from '../hooks/useListingForm';
import { AutofillMark } from './AutofillMark';

export const TitleField = memo(
  ({ control, isAutofilled }: ListingFieldProps): ReactNode => {
    const { t } = useTranslation('posting');
    return (
      <FormTextField
        control={control}
        name="title"
        label={t('fields.title')}
        labelAccessory={isAutofilled && <AutofillMark />}
        returnKeyType="done"
      />
    );
  },
);

/** A giveaway hides the typed price without clearing it. */
export const PriceField = memo(
  ({ control, isAutofilled }: ListingFieldProps): ReactNode => {
    const { t } = useTranslation(['posting', 'common']);
    const isGiveaway = useWatch({ control, name: 'isGiveaway' });
    return (
      <FormTextField
        control={control}
        name="priceText"
        label={t('fields.priceText')}
        labelAccessory={isAutofilled && <AutofillMark />}
        inputMode="decimal"
        returnKeyType="done"
        readOnly={isGiveaway}
        {...(isGiveaway && { value: t('common:free'), error: undefined })}
      />
    );
  },
);

export const GiveawayField = memo(
  ({ control }: Pick<ListingFieldProps, 'control'>): ReactNode => {
    const { t } = useTranslation('posting');
    const { field } = useController({ control, name: 'isGiveaway' });
    return (
      <ToggleRow
        title={t('fields.isGiveaway')}
        isOn={field.value}
        onChange={field.onChange}
      />
    );
  },
);
