export interface Phrase<Value> {
  tokens: readonly string[];
  value: Value;
}

/** Phrases by their first token, longest first. */
export type PhraseIndex<Value> = ReadonlyMap<string, Phrase<Value>[]>;

export const buildPhraseIndex = <Value>(
  phrases: readonly Phrase<Value>[],
): PhraseIndex<Value> => {
  const phraseIndex = new Map<string, Phrase<Value>[]>();
  const longestFirst = [...phrases].sort(
    (first, second) => second.tokens.length - first.tokens.length,
  );
  for (const phrase of longestFirst) {
    const [firstToken = ''] = phrase.tokens;
    phraseIndex.set(firstToken, [
      ...(phraseIndex.get(firstToken) ?? []),
      phrase,
    ]);
  }
  return phraseIndex;
};

/** Returns the longest phrase that starts at `tokens[startIndex]`. */
export const findPhraseAt = <Value>(
  phraseIndex: PhraseIndex<Value>,
  tokens: readonly string[],
  startIndex: number,
): Phrase<Value> | undefined =>
  phraseIndex
    .get(tokens[startIndex] ?? '')
    ?.find(phrase =>
      phrase.tokens.every(
        (phraseToken, offset) => phraseToken === tokens[startIndex + offset],
      ),
    );
