import { ATTRIBUTE_SYNONYMS } from './synonyms/attributeSynonyms';
import {
  ANIMALS_SYNONYMS,
  FASHION_SYNONYMS,
  KIDS_SYNONYMS,
} from './synonyms/familySynonyms';
import {
  ELECTRONICS_SYNONYMS,
  FURNITURE_SYNONYMS,
  REAL_ESTATE_SYNONYMS,
} from './synonyms/homeSynonyms';
import { AUTO_MOTO_SYNONYMS, SPORT_SYNONYMS } from './synonyms/outdoorSynonyms';

// One group a line. Only names of the same thing belong together, never a kind
// and its sub-kind: a buyer gets just what they typed. A leading "=" marks a
// name that is matched only as written, since its stem is another word's too:
// "dress" and "dres", "camera" and "Camry".
const SYNONYM_TABLE_SECTIONS = [
  ELECTRONICS_SYNONYMS,
  FURNITURE_SYNONYMS,
  FASHION_SYNONYMS,
  AUTO_MOTO_SYNONYMS,
  SPORT_SYNONYMS,
  KIDS_SYNONYMS,
  ANIMALS_SYNONYMS,
  REAL_ESTATE_SYNONYMS,
  ATTRIBUTE_SYNONYMS,
];

export interface Synonym {
  name: string;
  isExact: boolean;
}

export interface SynonymGroup {
  /** Several words open up a compound: "bicykel" finds "elektrobicykel". */
  canonicalName: string;
  synonyms: Synonym[];
}

const parseSynonymGroup = (line: string): SynonymGroup => {
  const [canonicalName = '', ...entries] = line.split(', ');
  return {
    canonicalName,
    synonyms: entries.map(entry => ({
      name: entry.replace('=', ''),
      isExact: entry.startsWith('='),
    })),
  };
};

/** Parses the synonym table. Callers cache what they build from it. */
export const listSynonymGroups = (): SynonymGroup[] =>
  SYNONYM_TABLE_SECTIONS.flatMap(section => section.trim().split('\n')).map(
    parseSynonymGroup,
  );
