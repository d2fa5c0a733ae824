import type { DescriptionInput } from '../../../functions/src/ai/describeListing';
import type { Language } from '../../../src/domain/models/language';
import type { Condition } from '../../../src/domain/models/listing';
import { readSellerText } from '../../../src/domain/posting/readSellerText';
import { extractStems } from '../../../src/domain/search/matching/extractStems';

const TEXTS: Record<
  Language,
  Record<Condition | 'onePhoto' | 'severalPhotos' | 'closing', string>
> = {
  sk: {
    new: 'v novom, nepoužitom stave',
    likeNew: 'v zánovnom stave',
    used: 'z druhej ruky',
    forParts: 'na opravu alebo na diely',
    onePhoto: 'Viac uvidíte na fotke.',
    severalPhotos: 'Viac uvidíte na fotkách.',
    closing: 'Ak máte otázky alebo si chcete dohodnúť obhliadku, napíšte mi.',
  },
  en: {
    new: 'in new, unused condition',
    likeNew: 'in like-new condition',
    used: 'in used condition',
    forParts: 'for repair or parts',
    onePhoto: 'The photo shows more.',
    severalPhotos: 'The photos show more.',
    closing: 'Message me with any questions or to arrange a viewing.',
  },
};

const SENTENCE_BOUNDARY = /(?<=[.!?])\s+(?=\p{Lu})|\s*\n\s*/u;
/** A longer clause says more than a field's value. */
const MAX_FIELD_CLAUSE_WORD_COUNT = 3;

const formatSentence = (text: string): string => {
  const sentence = text.charAt(0).toUpperCase() + text.slice(1);
  return /[.!?…]$/.test(sentence) ? sentence : `${sentence}.`;
};

/** Returns whether `clause` only repeats the title, price, condition or town. */
const isFieldValue = (clause: string, title: string): boolean => {
  const titleStems = extractStems(title);
  if (extractStems(clause).every(stem => titleStems.includes(stem))) {
    return true;
  }
  const { priceCents, condition, town } = readSellerText(clause);
  return (
    clause.split(' ').length <= MAX_FIELD_CLAUSE_WORD_COUNT &&
    [priceCents, condition, town].some(value => value !== null)
  );
};

const listSellerDetails = (sellerText: string, title: string): string[] =>
  sellerText
    .split(SENTENCE_BOUNDARY)
    .map(sentence =>
      sentence
        .split(', ')
        .filter(clause => !isFieldValue(clause, title))
        .join(', '),
    )
    .filter(details => details !== '');

export const writeDescription = ({
  title,
  condition,
  sellerText,
  photoLabels,
  language,
}: DescriptionInput): string => {
  const texts = TEXTS[language];
  const opening = condition ? `${title} ${texts[condition]}` : title;
  const sentences = [opening, ...listSellerDetails(sellerText, title)].map(
    formatSentence,
  );
  // In an edit, `sellerText` can be an earlier result of this function.
  const summary = [...new Set(sentences)]
    .filter(sentence => !Object.values(texts).includes(sentence))
    .join(' ');
  const photoNote =
    photoLabels.length === 1 ? texts.onePhoto : texts.severalPhotos;
  return photoLabels.length === 0
    ? `${summary}\n\n${texts.closing}`
    : `${summary}\n\n${photoNote} ${texts.closing}`;
};
