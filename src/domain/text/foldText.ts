const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Returns `text` in lower case without diacritics: "KOČÍK" becomes "kocik". */
export const foldText = (text: string): string =>
  text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');
