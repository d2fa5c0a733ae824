import { foldText } from '../text/foldText';
import { extractStems } from './matching/extractStems';

/** What a title offers: "Kryt na iPhone 13" offers a cover, not a phone. */
export interface TitleSubject {
  stems: string[];
  /** The stems that can name a kind of thing. The first is the head noun. */
  nouns: string[];
  /** The stem, if any, that sets it apart from offers of the thing itself. */
  variant: string | undefined;
}

/** Prepositions and punctuation that end the subject. */
const DELIMITERS = new Set(
  'na pre k ku do od s so z zo v vo za bez for with + - – , ('.split(' '),
);

const TOKEN = /[,(]|(?:\d,\d|[^\s,(])+/g;

/** Adjectives that the endings below miss without accents, units and quantities. */
const MODIFIERS = `nový starý malý veľký pekný krásny čierny biely sivý šedý
  modrý zelený žltý hnedý zlatý detský dámsky pánsky dievčenský chlapčenský
  horský cestný mestský zimný letný herný kožený jedálenský kuchynský
  kancelársky konferenčný záhradný manželský nočný funkčný zachovalý použitý
  nepoužitý originál retro top super lacno súrne úplne takmer stav sada set pár
  kus ks veľkosť veľ gb tb cm mm kg kw mini max pro plus new used old`;

/** Makers of several kinds of thing. */
const BRANDS = `apple samsung sony lg xiaomi huawei lenovo asus acer dell hp
  philips bosch nikon canon ikea jysk nike adidas puma zara decathlon kellys ctm
  škoda volkswagen bmw audi mercedes ford opel peugeot renault kia hyundai
  toyota honda yamaha ktm`;

const ACCESSORIES = `kryt obal puzdro sklo fólia nabíjačka kábel adaptér držiak
  stojan ovládač remienok batéria displej hra disky pneumatiky kolesá
  nárazník svetlo nosič poťah matrac klietka krmivo pelech`;

/** These count after the subject too: "byt na prenájom", "Fabia na diely". */
const OFFER_TYPES = 'prenájom prenajmem diely';

/** A bare "-á" also ends plural nouns: "tričká", "slúchadlá". */
const ACCENTED_ADJECTIVE = /(?:[ýé]|(?:[nv]|[cs]k)á)$/;
/** A bare "-icka" also ends diminutives: "stolička", "lodičky". */
const FOLDED_ADJECTIVE =
  /^.{3,}(?:(?:ov|eln|[vrsd]en|(?:tr|[ae]t|on|as)ick)[yae]|aci[ae]?)$/;
const NOUN_STEM = /^[a-z]{2,}$/;

const buildStemSet = (words: string): Set<string> =>
  new Set(words.split(/\s+/).flatMap(word => extractStems(word).slice(-1)));

let stemSets:
  Record<'modifiers' | 'accessories' | 'offerTypes', Set<string>> | undefined;

const isAdjective = (word: string): boolean =>
  ACCENTED_ADJECTIVE.test(word.normalize('NFC').toLowerCase()) ||
  FOLDED_ADJECTIVE.test(foldText(word));

export const parseTitleSubject = (title: string): TitleSubject => {
  const { modifiers, accessories, offerTypes } = (stemSets ??= {
    modifiers: buildStemSet(`${MODIFIERS} ${BRANDS}`),
    accessories: buildStemSet(ACCESSORIES),
    offerTypes: buildStemSet(OFFER_TYPES),
  });
  const words = title.match(TOKEN) ?? [];
  const adjectives = extractStems(words.filter(isAdjective).join(' '));
  const isNoun = (stem: string): boolean =>
    NOUN_STEM.test(stem) &&
    !modifiers.has(stem) &&
    !offerTypes.has(stem) &&
    !adjectives.includes(stem);
  const extractLeadingStems = (wordCount: number): string[] =>
    extractStems(words.slice(0, wordCount).join(' '));

  // A delimiter before any noun ends nothing: "Na predaj bicykel".
  const endIndex = words.findIndex(
    (word, index) =>
      DELIMITERS.has(foldText(word)) && extractLeadingStems(index).some(isNoun),
  );
  const stems = extractLeadingStems(endIndex < 0 ? words.length : endIndex);
  return {
    stems,
    nouns: stems.filter(isNoun),
    variant:
      stems.find(stem => accessories.has(stem)) ??
      extractStems(title).find(stem => offerTypes.has(stem)),
  };
};
