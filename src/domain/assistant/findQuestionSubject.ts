import { STOP_WORDS } from '../search/matching/stopWords';
import type { SimilarityTarget } from '../search/similarListings';
import { detectCategory } from '../vocabulary/detectCategory';
import { normalizeWords } from './normalizeWords';

/** Folded words that belong to the question and not to the name of the goods. */
const QUESTION_WORDS: ReadonlySet<string> = new Set(
  `ahoj dobry dobra dobru dobre den co ako aka aky ake aku akeho ktory ktora
  ktore ktoru kde kolko je su sa si mi by som mam ma mal mala mozem da dam dat
  dnes teraz tu asi priblizne zhruba bezne obvykle stoji stoja stat stal vyjde
  cena cenu ceny cene hodnota hodnotu ferova primerana bezna priemerna oplati
  pytat vypytat dostanem zaplatim zaplatit predam predat predava predavaju kupim
  kupit kupe kupou vybrat vyberom vybere porad poradis poradte poradite
  skontrolovat overit pozor chcem hladam alebo novy nova nove noveho novu
  pouzity pouzita pouzite pouziteho pouzitej pouzitu pouzivany jazdeny jazdene
  jazdeneho stary starsi lacny kolik jak jaka jaky koupit prodat nebo hi hello
  how much what which where is are it do does should would can i me you cost
  costs worth price prices fair good ask pay sell buy buying choose check go or
  used secondhand cheap`.split(/\s+/),
);

/** A word with its inner punctuation ("1.6", "e-bike"), or a sentence's punctuation mark. */
const TOKEN = /[^\s,.!?;:]+(?:[.,]\d+)?|[,.!?;:]/g;

const isSeparator = (token: string): boolean => {
  const word = normalizeWords(token);
  return word === '' || QUESTION_WORDS.has(word);
};

/** Splits `question` at question words and punctuation. No phrase starts with a stop word. */
const splitPhrases = (question: string): string[] => {
  let words: string[] = [];
  const phrases = [words];
  for (const token of question.match(TOKEN) ?? []) {
    if (isSeparator(token)) {
      words = [];
      phrases.push(words);
    } else if (words.length > 0 || !STOP_WORDS.has(normalizeWords(token))) {
      words.push(token);
    }
  }
  return phrases
    .map(phrase => phrase.join(' '))
    .filter(phrase => phrase !== '');
};

/** Returns the first goods that `question` names: "horský bicykel" in "Koľko stojí horský bicykel?". */
export const findQuestionSubject = (
  question: string,
): SimilarityTarget | null => {
  for (const title of splitPhrases(question)) {
    const category = detectCategory(title);
    if (category) {
      return { title, category };
    }
  }
  return null;
};
