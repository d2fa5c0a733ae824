import { findTownByName } from '../places/towns';
import { formatPriceText } from '../wording/formatPriceText';
import type { Draft } from './draft';
import {
  buildListingLocation,
  type FieldName,
  type FormValues,
  formValuesSchema,
  type ListingLocation,
} from './listingForm';
import { readSellerText } from './readSellerText';

const readFormValues = (sellerText: string): FormValues => {
  const { title, priceCents, town, ...otherFields } =
    readSellerText(sellerText);
  const bundledTown = town === null ? null : findTownByName(town);
  return {
    ...otherFields,
    title: title ?? '',
    priceText: priceCents === null ? '' : formatPriceText(priceCents),
    location: bundledTown && buildListingLocation(bundledTown),
    description: sellerText.trim(),
  };
};

/** Each field comes from the seller, else from the sentences. The town falls back to `lastLocation`. */
export const getFormValues = (
  draft: Draft,
  lastLocation: ListingLocation | null,
): FormValues => {
  const textValues = readFormValues(draft.sellerText ?? '');
  return {
    ...textValues,
    location: textValues.location ?? lastLocation,
    ...draft.sellerValues,
  };
};

/** Returns the fields for which `sellerText` gives a value. */
export const listUnderstoodFields = (
  sellerText: string | null,
): FieldName[] => {
  const textValues = readFormValues(sellerText ?? '');
  return formValuesSchema.keyof().options.filter(name => textValues[name]);
};

/** Records that the seller set the field `name`, after which the sentences no longer change it. */
export const recordSellerValue = (
  draft: Draft,
  name: FieldName,
  values: FormValues,
): Draft => ({
  ...draft,
  sellerValues: {
    ...draft.sellerValues,
    [name]: values[name],
    // Otherwise a later "darujem" in the sentences would void the typed price.
    ...(name === 'priceText' && { isGiveaway: values.isGiveaway }),
  },
});

export const getDescription = (draft: Draft): string =>
  draft.sellerValues.description ?? draft.sellerText?.trim() ?? '';
