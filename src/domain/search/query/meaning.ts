import type { ParsedQuery } from '../../models/search';

export type QueryFilters = Partial<Omit<ParsedQuery, 'text'>>;

/** The meaning of a run of tokens: search text, or the filters that it sets. */
export type Meaning = 'text' | 'quotedText' | QueryFilters;

/** Tokens that are understood, but set no filter and are not search text. */
export const IGNORED: QueryFilters = {};
