import { z } from 'zod';

/** Epoch ms within the range of a Firestore timestamp. Date formatters throw on an invalid date. */
export const timeSchema = z
  .number()
  .min(Date.parse('0001-01-01T00:00:00Z'))
  .max(Date.parse('9999-12-31T23:59:59.999Z'));
