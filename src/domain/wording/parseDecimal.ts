const PLAIN_NUMBER = /^(\d+)(?:[.,](\d{1,2}))?$/;
const DOT_GROUPED_NUMBER = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/;
const COMMA_GROUPED_NUMBER = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/;

/**
 * Parses digits with "." or "," separators. Three digits after a separator are
 * a thousands group ("1.500"); one or two are decimals ("1.50").
 */
export const parseDecimal = (text: string): number | null => {
  const match =
    PLAIN_NUMBER.exec(text) ??
    DOT_GROUPED_NUMBER.exec(text) ??
    COMMA_GROUPED_NUMBER.exec(text);
  if (!match) {
    return null;
  }
  const [, integerPart = '', fractionPart = '0'] = match;
  return Number(`${integerPart.replace(/[.,]/g, '')}.${fractionPart}`);
};

export const convertToCents = (euros: number): number =>
  Math.round(euros * 100);
