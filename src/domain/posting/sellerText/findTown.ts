import { findMatches, findValues } from '../../wording/findMatches';
import { createPhraseReader } from '../../wording/phraseReader';
import { readTown, skipPlacePrefixes } from '../../wording/readTown';
import type { Clause } from './splitClauses';

const readTownCue = createPhraseReader({
  pickup:
    'odber|odberom|prevzatie|vyzdvihnutie|obhliadka|lokalita|nachadza|osobne|pickup|predam',
  elsewhere: `kupovan*|kupen*|zakupen*|kupil|kupila|kupoval|kupovala|bought|vyroben*,
    servisovan*|servis|doveziem|doviezt|priveziem|dovoz|doprava|poslem|minut|km,
    cena|info v`,
});

/** Returns the town where the item is, not where it was bought or can be sent. */
export const findTown = (clauses: Clause[]): string | null => {
  const mentions = clauses.flatMap(clause =>
    findMatches(clause, readTown).map(({ value: name, startIndex }) => {
      const nameIndex = skipPlacePrefixes(clause, startIndex);
      const cue = findValues(clause.slice(0, nameIndex), readTownCue).pop();
      // In unpunctuated text, a town with no preposition starts a new thought.
      const hasPreposition = nameIndex > startIndex;
      return {
        name,
        isPickup: cue === 'pickup',
        isElsewhere: cue === 'elsewhere' && hasPreposition,
      };
    }),
  );
  const mention =
    mentions.find(({ isPickup }) => isPickup) ??
    mentions.find(({ isElsewhere }) => !isElsewhere);
  return mention?.name ?? null;
};
