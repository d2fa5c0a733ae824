export interface Phrase<Value> {
  stems: readonly string[];
  value: Value;
}

/** Phrases by their first stem, longest first. */
export type PhraseIndex<Value> = ReadonlyMap<string, Phrase<Value>[]>;

export const buildPhraseIndex = <Value>(
  phrases: readonly Phrase<Value>[],
): PhraseIndex<Value> => {
  const phraseIndex = new Map<string, Phrase<Value>[]>();
  const longestFirst = [...phrases].sort(
    (first, second) => second.stems.length - first.stems.length,
  );
  for (const phrase of longestFirst) {
    const [firstStem = ''] = phrase.stems;
    phraseIndex.set(firstStem, [...(phraseIndex.get(firstStem) ?? []), phrase]);
  }
  return phraseIndex;
};

/** Returns the longest phrase that starts at `stems[startIndex]`. */
export const findPhraseAt = <Value>(
  phraseIndex: PhraseIndex<Value>,
  stems: readonly string[],
  startIndex: number,
): Phrase<Value> | undefined =>
  phraseIndex
    .get(stems[startIndex] ?? '')
    ?.find(phrase =>
      phrase.stems.every(
        (phraseStem, offset) => phraseStem === stems[startIndex + offset],
      ),
    );
