import { z } from 'zod';

import { LIMITS } from '../models/limits';
import { CATEGORIES, CONDITIONS, type ListingContent } from '../models/listing';
import type { Town } from '../models/place';
import { roundPosition } from '../places/distance';
import { formatPriceText } from '../wording/formatPriceText';
import { getPriceError, parsePrice } from './parsePrice';

export const listingLocationSchema = z.object({
  town: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type ListingLocation = z.infer<typeof listingLocationSchema>;

/** The form as typed, valid or not. */
export const formValuesSchema = z.object({
  title: z.string(),
  priceText: z.string(),
  isGiveaway: z.boolean(),
  location: listingLocationSchema.nullable(),
  category: z.enum(CATEGORIES).nullable(),
  condition: z.enum(CONDITIONS).nullable(),
  description: z.string(),
});
export type FormValues = z.infer<typeof formValuesSchema>;
export type FieldName = keyof FormValues;

export type ListingFields = Omit<
  ListingContent,
  'photoIds' | 'aiDescriptionUsed'
>;

/** Rounds the position, so that not even a draft holds the seller's address. */
export const buildListingLocation = (town: Town): ListingLocation => ({
  town: town.name,
  ...roundPosition(town),
});

const normalizeTitle = (title: string): string =>
  title.replace(/\s+/g, ' ').trim();

const getTitleError = (title: string): string | null => {
  if (title.length < LIMITS.titleMinLength) {
    return 'tooShort';
  }
  return title.length > LIMITS.titleMaxLength ? 'tooLong' : null;
};

const getFieldErrors = (
  values: FormValues,
): Partial<Record<FieldName, string | null>> => ({
  title: getTitleError(normalizeTitle(values.title)),
  priceText: values.isGiveaway ? null : getPriceError(values.priceText),
  location: values.location ? null : 'empty',
  category: values.category ? null : 'empty',
  condition: values.condition || values.category === 'animals' ? null : 'empty',
  description:
    values.description.trim().length > LIMITS.descriptionMaxLength
      ? 'tooLong'
      : null,
});

/** One transform checks all fields, so that those that depend on another report at the same time. */
export const listingFormSchema = formValuesSchema.transform(
  (values, context): ListingFields => {
    for (const [name, error] of Object.entries(getFieldErrors(values))) {
      if (error) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: `posting:validation.${name}.${error}`,
        });
      }
    }
    const { category, condition, isGiveaway, location } = values;
    if (!category || !location) {
      return z.NEVER;
    }
    return {
      title: normalizeTitle(values.title),
      description: values.description.trim(),
      category,
      condition,
      isGiveaway,
      priceCents: isGiveaway ? null : parsePrice(values.priceText),
      ...location,
    };
  },
);

export const convertToFormValues = (fields: ListingFields): FormValues => ({
  title: fields.title,
  priceText:
    fields.priceCents === null ? '' : formatPriceText(fields.priceCents),
  isGiveaway: fields.isGiveaway,
  location: { town: fields.town, lat: fields.lat, lng: fields.lng },
  category: fields.category,
  condition: fields.condition,
  description: fields.description,
});
