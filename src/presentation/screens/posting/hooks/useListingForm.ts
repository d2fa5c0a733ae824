import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Draft } from '../../../../domain/posting/draft';
import {
  getFormValues,
  recordSellerValue,
} from '../../../../domain/posting/draftValues';
import {
  type FieldName,
  type FormValues,
  type ListingFields,
  listingFormSchema,
} from '../../../../domain/posting/listingForm';
import { updateDraft, useDraftStore } from '../store/draftStore';

export type ListingForm = UseFormReturn<FormValues, unknown, ListingFields>;

export interface ListingFieldProps {
  control: ListingForm['control'];
  isAutofilled: boolean;
}

/** A form that starts from the draft and saves every change back into it. */
export const useListingForm = (draft: Draft): ListingForm => {
  const [defaultValues] = useState(() =>
    getFormValues(draft, useDraftStore.getState().lastLocation),
  );
  const form = useForm({
    resolver: zodResolver(listingFormSchema),
    defaultValues,
  });

  useEffect(() => {
    const subscription = form.watch((_values, { name }) => {
      if (name) {
        updateDraft(draft.listingId, currentDraft =>
          recordSellerValue(currentDraft, name as FieldName, form.getValues()),
        );
      }
    });
    return subscription.unsubscribe;
  }, [form, draft.listingId]);

  return form;
};
