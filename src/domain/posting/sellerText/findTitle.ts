import { LIMITS } from '../../models/limits';
import { detectCategory } from '../../vocabulary/detectCategory';
import { readClauses } from '../../vocabulary/readClauses';
import { findMatches } from '../../wording/findMatches';
import { createPhraseReader, type Reader } from '../../wording/phraseReader';
import { readCondition } from '../../wording/readCondition';
import { readTown } from '../../wording/readTown';
import {
  getTokenText,
  isAlphanumeric,
  joinTokens,
  type Token,
} from '../../wording/tokenize';
import { convertToNominative } from './convertToNominative';
import { findMoneyAmounts } from './findMoneyAmounts';
import type { Clause } from './splitClauses';

const readOpening = createPhraseReader({
  opening: `dobry den|vecer, pekny den, ahoj|ahojte|zdravim|cau|caute|hello|hi, zdravim vas, ahojte vsetci,
    predam|predame|predavam|predavame|odpredam|rozpredam|predaj|ponukam|ponukame|ponuknem,
    darujem|darujeme|podarujem|venujem|rozdam|vymenim|prenajmem|dam|prodam|nabizim|daruji,
    ponukam|ponukame vam, predam|predavam tu, alebo vymenim|darujem, na|k predaj|prodej|predaju|darovanie|adopciu,
    mam|mame na predaj, chcem|musim predat, chcel|chcela|rad|rada by som predat|predal|predala,
    kupil|kupila|kupili|dostal|dostala|dostali|nasli|mam|mame|som|sme|si|doma,
    zadarmo|zdarma|lacno|surne|vyhodne|rychlo, za odvoz|odnos, do dobrych ruk,
    svoj|svoju|svoje|svojho|moj|moju|moje|nas|nasu|nase|tento|tuto|toto|tieto,
    z dovodu stahovania|nevyuzitia|nevyuzivania|rekonstrukcie, kvoli stahovaniu,
    selling|sell, selling|sell a|an|my|our|the, i am selling, i am selling a|an|my,
    i '|’ m selling, i '|’ m selling a|an|my, for sale, free, giving away, giving away a|an|my`,
});

/** Words that start the terms of the sale. */
const readTermsWord = createPhraseReader({
  terms: `cena|cenu|price|dohodou|zadarmo|zdarma|odber|pickup|volajte|kontakt|tel|info,
    predam|predavam|darujem|kupovan*|kupen*|povodne|ktor*|lebo|pretoze|nakolko|kvoli,
    je|su|ma|maju, v hodnote, hlada|hladaju domov|novy,
    povodna|nova|pevna cena, osobny odber, za odvoz|odnos, na predaj, for sale|free,
    do dobrych ruk, z dovodu, v|vo dobrom|vybornom|super|top|peknom|zachovalom|perfektnom stave,
    vo velmi dobrom stave`,
});

/** Words of a remark on the seller or on the item's past, not of its name. */
const readRemarkWord = createPhraseReader({
  remark: `som|sme|sa|ho|ju|ich|nam|uz|je|su|bol|bola|bolo|boli|stav|stave,
    chcem|pytam|stal|stala|stoji|funguje|nefunguje|nepouzivam|nepotrebujem,
    pouzival|pouzivala|pouzivali|vyrastol|vyrastla|vyrastli,
    prechadzam|nesedi|nesedia|nehodi|nevyuzivam|nevyuzijem|koncim,
    prerabam|prerabame|rekonstruujeme|vypratavam|vypratavame, mam|mame nov*,
    nevhodny dar|darcek, plne funkcn*, i bought|paid`,
});

const SELLING_VERBS = new Set(
  'predam predame predavam predavame ponukam ponukame darujem darujeme prodam selling'.split(
    ' ',
  ),
);
const BUYING_VERBS = new Set(['kupil', 'kupila', 'kupili']);
const PHONE_NUMBER = /^(?:\+|0)\d(?:[ /-]?\d){7,}/;
const DANGLING_WORDS = new Set(
  'za a aj alebo s so v vo z na len iba spolu od for in'.split(' '),
);
const NAME_SUFFIXES = ['"', '”', '+', '%', '²'];

const isRemark = (clause: Clause): boolean =>
  findMatches(clause, readRemarkWord).length > 0;

/** A qualifier or a purpose is enough, except in a remark: "deti vyrástli". */
const namesGoods = (tokens: Token[]): boolean => {
  const text = joinTokens(tokens);
  const hasGoodsSubject = readClauses(text).some(({ subjectTerms }) =>
    subjectTerms.some(({ kind }) => kind !== 'qualifiers'),
  );
  return (
    hasGoodsSubject || (detectCategory(text) !== null && !isRemark(tokens))
  );
};

const hasSellingVerb = (clause: Clause): boolean =>
  clause.some(token => SELLING_VERBS.has(token.text));

/** Returns the index after the greeting, the reason for selling and "Predám". */
export const findTitleStart = (clause: Clause): number => {
  const verbIndex = clause.findIndex(
    ({ text }) => SELLING_VERBS.has(text) || BUYING_VERBS.has(text),
  );
  // In "kočík predám aj s fusakom" the item comes before the verb.
  const hasPreamble =
    verbIndex > 0 &&
    !DANGLING_WORDS.has(getTokenText(clause, verbIndex + 1)) &&
    namesGoods(clause.slice(verbIndex));
  let index = hasPreamble ? verbIndex : 0;
  while (index < clause.length) {
    const opening = readOpening(clause, index);
    if (!opening && isAlphanumeric(clause[index])) {
      break;
    }
    index = opening?.endIndex ?? index + 1;
  }
  return index;
};

/** The value is true where the name of the item ends. */
const readTitleBoundary: Reader<boolean> = (tokens, index) => {
  if (
    readTown(tokens, index) ||
    readTermsWord(tokens, index) ||
    PHONE_NUMBER.test(joinTokens(tokens.slice(index)))
  ) {
    return { value: true, endIndex: tokens.length };
  }
  const condition = readCondition(tokens, index);
  if (!condition) {
    return null;
  }
  // An adjective before the noun belongs to the name: "dámska nová bunda".
  const precedesNoun =
    tokens[condition.endIndex]?.kind === 'word' &&
    !DANGLING_WORDS.has(getTokenText(tokens, condition.endIndex)) &&
    !readTitleBoundary(tokens, condition.endIndex)?.value;
  return {
    value: condition.value !== null && !precedesNoun,
    endIndex: condition.endIndex,
  };
};

const isDangling = (token: Token): boolean =>
  token.kind === 'symbol'
    ? token.leadingSpace !== '' || !NAME_SUFFIXES.includes(token.text)
    : DANGLING_WORDS.has(token.text) &&
      !/^[A-Z]$/.test(token.raw) &&
      token.leadingSpace !== '';

const trimDanglingTokens = (tokens: Token[]): Token[] =>
  tokens.slice(0, tokens.map(isDangling).lastIndexOf(false) + 1);

/** Returns the tokens of `clause` that name the item; empty when none do. */
export const findTitleTokens = (clause: Clause): Token[] => {
  const priceIndex = findMoneyAmounts(clause)[0]?.startIndex;
  const tokens = clause
    .slice(findTitleStart(clause), priceIndex)
    .slice(0, LIMITS.titleMaxLength);
  const boundary = findMatches(tokens, readTitleBoundary).find(
    span => span.value,
  );
  return trimDanglingTokens(tokens.slice(0, boundary?.startIndex));
};

/**
 * Returns the clause that names the item, past one like "Sťahujeme sa". Goods
 * outside the vocabulary count only in the first clause or after "Predám".
 */
export const findTitleClause = (clauses: Clause[]): Clause | null => {
  const candidates = clauses.filter(clause =>
    findTitleTokens(clause).some(token => token.kind === 'word'),
  );
  const [firstClause] = candidates;
  if (!firstClause) {
    return null;
  }
  const hasKnownGoods = (clause: Clause): boolean =>
    namesGoods(findTitleTokens(clause));
  const isOffer = (clause: Clause): boolean =>
    hasSellingVerb(clause) && !isRemark(findTitleTokens(clause));
  if (
    isOffer(firstClause) ||
    (hasKnownGoods(firstClause) && !isRemark(firstClause))
  ) {
    return firstClause;
  }
  return (
    candidates.find(clause => isOffer(clause) && hasKnownGoods(clause)) ??
    (isRemark(firstClause)
      ? (candidates.find(hasKnownGoods) ?? candidates.find(isOffer) ?? null)
      : firstClause)
  );
};

const truncateAtWord = (title: string): string =>
  title.length <= LIMITS.titleMaxLength
    ? title
    : title
        .slice(0, LIMITS.titleMaxLength + 1)
        .replace(/ \S*$/, '')
        .slice(0, LIMITS.titleMaxLength);

export const formatTitle = (tokens: Token[]): string => {
  const title = joinTokens(convertToNominative(tokens));
  // "iPhone" keeps its own capitals.
  const hasInnerCapital = /^.[A-Z]/.test(title);
  return truncateAtWord(
    hasInnerCapital ? title : title.charAt(0).toUpperCase() + title.slice(1),
  );
};
