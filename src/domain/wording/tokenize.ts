import { foldText } from '../text/foldText';

export interface Token {
  kind: 'word' | 'number' | 'symbol';
  /** The characters as typed. */
  raw: string;
  /** Lower case without diacritics; every dash is "-". */
  text: string;
  /** The white space between the previous token and this one. */
  leadingSpace: string;
}

/** What a reader found, and the index of the first token after it. */
export interface Match<Value> {
  value: Value;
  endIndex: number;
}

// Latin, Greek and Cyrillic letters, and combining accents.
const LETTER =
  '[A-Za-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f\\u0300-\\u052f]';
const TOKEN_PATTERN = new RegExp(
  `(\\s*)(?:(${LETTER}+)|(\\d+(?:[.,]\\d+)*)|(\\S))`,
  'g',
);
const DASHES = /[\u2010-\u2015\u2212]/;
const ZERO_WIDTH_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u2060]/g;

/** Splits `text` into runs of letters, numbers and single symbols. */
export const tokenize = (text: string): Token[] =>
  Array.from(
    text.replace(ZERO_WIDTH_CHARACTERS, '').trim().matchAll(TOKEN_PATTERN),
    ([, leadingSpace = '', word, number, symbol = '']): Token => {
      if (word !== undefined) {
        return { kind: 'word', raw: word, text: foldText(word), leadingSpace };
      }
      if (number !== undefined) {
        return { kind: 'number', raw: number, text: number, leadingSpace };
      }
      return {
        kind: 'symbol',
        raw: symbol,
        text: symbol.replace(DASHES, '-'),
        leadingSpace,
      };
    },
  );

/** Restores the typed text of `tokens`, with single spaces. */
export const joinTokens = (tokens: Token[]): string =>
  tokens
    .map(token => (token.leadingSpace === '' ? token.raw : ` ${token.raw}`))
    .join('')
    .trim();

/** Returns the folded text at `index`, or "" when it is out of range. */
export const getTokenText = (tokens: Token[], index: number): string =>
  tokens[index]?.text ?? '';

/** True when no white space separates `index` from the previous token. */
export const isAttached = (tokens: Token[], index: number): boolean =>
  index > 0 && tokens[index]?.leadingSpace === '';

export const isAlphanumeric = (token: Token | undefined): boolean =>
  token !== undefined && token.kind !== 'symbol';

export const isCapitalized = (token: Token | undefined): boolean =>
  token !== undefined &&
  token.raw.charAt(0) !== token.raw.charAt(0).toLowerCase();

/** True for an upper-case token in a text that is not all upper case. */
export const isAbbreviation = (tokens: Token[], index: number): boolean => {
  const isUpperCase = (token: Token | undefined): boolean =>
    token?.raw === token?.raw.toUpperCase();
  return isUpperCase(tokens[index]) && !tokens.every(isUpperCase);
};

const isJoiner = (tokens: Token[], index: number): boolean =>
  ['-', '/', '&', "'", '’'].includes(getTokenText(tokens, index)) &&
  isAttached(tokens, index) &&
  isAttached(tokens, index + 1) &&
  isAlphanumeric(tokens[index - 1]) &&
  isAlphanumeric(tokens[index + 1]);

/** True when `index` continues a compound such as "i5-12400" or "205/55". */
export const isInsideCompound = (tokens: Token[], index: number): boolean =>
  isAttached(tokens, index) &&
  ((isAlphanumeric(tokens[index - 1]) && isAlphanumeric(tokens[index])) ||
    isJoiner(tokens, index) ||
    isJoiner(tokens, index - 1));

/** Returns the index after the word or compound that starts at `index`. */
export const findCompoundEnd = (tokens: Token[], index: number): number => {
  let endIndex = index + 1;
  while (isInsideCompound(tokens, endIndex)) {
    endIndex += 1;
  }
  return endIndex;
};

/** Returns the first index from `index` on whose token is not in `symbols`. */
export const skipSymbols = (
  tokens: Token[],
  index: number,
  symbols: string[],
): number => {
  let endIndex = index;
  while (symbols.includes(getTokenText(tokens, endIndex))) {
    endIndex += 1;
  }
  return endIndex;
};

export const isLineStart = (tokens: Token[], index: number): boolean =>
  tokens[index]?.leadingSpace.includes('\n') ?? false;
