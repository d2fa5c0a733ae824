import { z } from 'zod';

import type { QueryInterpretation } from '../../../src/domain/models/callables/interpretQuery';
import { DomainError } from '../../../src/domain/models/errors';
import { LIMITS } from '../../../src/domain/models/limits';
import { CATEGORIES, CONDITIONS } from '../../../src/domain/models/listing';
import { findTownByName } from '../../../src/domain/places/towns';

/** Models often wrap the object in a code fence or a sentence. */
const JSON_OBJECT = /\{.*\}/s;

const eurosAsCentsSchema = z
  .number()
  .transform(euros => Math.round(euros * 100))
  .pipe(z.int().min(LIMITS.minPriceCents).max(LIMITS.maxPriceCents));

const answerSchema = z.object({
  text: z.string().trim().max(LIMITS.queryMaxLength).nullable(),
  category: z.enum(CATEGORIES).nullable().catch(null),
  condition: z.enum(CONDITIONS).nullable().catch(null),
  minPriceEur: eurosAsCentsSchema.nullable().catch(null),
  maxPriceEur: eurosAsCentsSchema.nullable().catch(null),
  town: z.string().nullable().catch(null),
});

const parseAnswer = (answer: string): z.infer<typeof answerSchema> => {
  try {
    return answerSchema.parse(JSON.parse(JSON_OBJECT.exec(answer)?.[0] ?? ''));
  } catch {
    throw new DomainError(
      'unavailable',
      'The model answer is not a JSON object with a valid text field',
    );
  }
};

/** Validates the model's `answer`. An invalid filter becomes null. */
export const parseInterpretation = (answer: string): QueryInterpretation => {
  const {
    text,
    category,
    condition,
    town,
    minPriceEur: minPriceCents,
    maxPriceEur: maxPriceCents,
  } = parseAnswer(answer);
  const isRangeInverted = (minPriceCents ?? 0) > (maxPriceCents ?? Infinity);
  return {
    text: text ?? '',
    category,
    condition,
    minPriceCents: isRangeInverted ? null : minPriceCents,
    maxPriceCents: isRangeInverted ? null : maxPriceCents,
    town: town === null ? null : (findTownByName(town)?.name ?? null),
  };
};
