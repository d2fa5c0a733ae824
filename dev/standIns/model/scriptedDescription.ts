import type { DescriptionInput } from '../../../functions/src/ai/describeListing';
import type { Language } from '../../../src/domain/models/language';
import type { Condition } from '../../../src/domain/models/listing';

const TEXTS: Record<
  Language,
  Record<Condition | 'offer' | 'photos' | 'closing', string>
> = {
  sk: {
    offer: 'Ponúkam:',
    new: 'Stav: nové, nepoužívané.',
    likeNew: 'Stav: ako nové.',
    used: 'Stav: používané.',
    forParts: 'Vhodné na opravu alebo na diely.',
    photos: 'Na fotkách:',
    closing: 'Ak máte otázky alebo si chcete dohodnúť obhliadku, napíšte mi.',
  },
  en: {
    offer: 'On offer:',
    new: 'It is new and unused.',
    likeNew: 'It is like new.',
    used: 'It is used.',
    forParts: 'It is for repair or parts.',
    photos: 'In the photos:',
    closing: 'Message me with any questions or to arrange a viewing.',
  },
};

const endSentence = (text: string): string =>
  /[.!?…]$/.test(text) ? text : `${text}.`;

export const writeDescription = ({
  title,
  condition,
  sellerText,
  photoLabels,
  language,
}: DescriptionInput): string => {
  const texts = TEXTS[language];
  const offer = `${texts.offer} ${endSentence(title)}`;
  return [
    condition ? `${offer} ${texts[condition]}` : offer,
    sellerText && endSentence(sellerText),
    photoLabels.length > 0 && `${texts.photos} ${photoLabels.join(', ')}.`,
    texts.closing,
  ]
    .filter(Boolean)
    .join('\n\n');
};
