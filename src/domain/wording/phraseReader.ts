import { getTokenText, type Match, type Token } from './tokenize';

export type Reader<Value> = (
  tokens: Token[],
  index: number,
) => Match<Value> | null;

interface TrieNode<Value> {
  children: Map<string, TrieNode<Value>>;
  value?: Value;
}

const ADJECTIVE_ENDINGS = 'y a e u i ej ou om ym eho ych ia ie iu'.split(' ');

const expandWordPattern = (pattern: string): string[] =>
  pattern
    .split('|')
    .flatMap(word =>
      word.endsWith('*')
        ? ADJECTIVE_ENDINGS.map(ending => word.slice(0, -1) + ending)
        : [word],
    );

const insertPhrase = <Value>(
  node: TrieNode<Value>,
  [pattern, ...remainingPatterns]: string[],
  value: Value,
): void => {
  if (pattern === undefined) {
    node.value = value;
    return;
  }
  for (const word of expandWordPattern(pattern)) {
    const child = node.children.get(word) ?? { children: new Map() };
    node.children.set(word, child);
    insertPhrase(child, remainingPatterns, value);
  }
};

const buildTrie = <Value extends string>(
  table: Record<Value, string>,
): TrieNode<Value> => {
  const root: TrieNode<Value> = { children: new Map() };
  for (const value of Object.keys(table) as Value[]) {
    for (const phrase of table[value].split(',')) {
      insertPhrase(root, phrase.trim().split(/\s+/), value);
    }
  }
  return root;
};

/**
 * Creates a reader that returns the key of the longest matching phrase.
 * Each `table` entry is a comma-separated list of folded phrases, with a space
 * between tokens. "a|b" matches either word; "nov*" takes any adjective ending.
 */
export const createPhraseReader = <Value extends string>(
  table: Record<Value, string>,
): Reader<Value> => {
  let root: TrieNode<Value> | undefined;
  return (tokens, index) => {
    root ??= buildTrie(table);
    let longestMatch: Match<Value> | null = null;
    let node = root.children.get(getTokenText(tokens, index));
    for (let endIndex = index + 1; node; endIndex += 1) {
      if (node.value !== undefined) {
        longestMatch = { value: node.value, endIndex };
      }
      node = node.children.get(getTokenText(tokens, endIndex));
    }
    return longestMatch;
  };
};
