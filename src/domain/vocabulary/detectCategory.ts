import type { Category } from '../models/listing';
import { readClauses } from './readClauses';

export const detectCategory = (text: string): Category | null =>
  readClauses(text).flatMap(clause => clause.subjectTerms)[0]?.category ?? null;
