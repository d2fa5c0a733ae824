import { findValues } from '../../wording/findMatches';
import { createPhraseReader } from '../../wording/phraseReader';
import { findPriceCandidates } from './findAskingPrice';
import type { SellerClauses } from './splitClauses';

const readOfferWord = createPhraseReader({
  give: `darujem|darujeme|daruji|daruju|podarujem|venujem|rozdam|giveaway,
    na darovanie|adopciu, za odvoz|odnos, giving|give away`,
  free: 'zadarmo|zdarma|zadara|gratis|bezplatne|free, za darmo|cokoladu',
  sell: 'predam|predame|predavam|predavame|odpredam|predaj|prodam|selling|sale|dohodou',
  /** What is free in "dovoz zadarmo" is not the item. */
  extra: `pridam|prihodim|pribalim|dovoz|doprava|doveziem|postovne|montaz|navyse,
    k tomu|nemu|nej|nim, nie|hands|nike|frost|delivery|shipping|smoke|pet`,
});

/** True when the item itself is given away, and no price is asked. */
export const detectGiveaway = (text: SellerClauses): boolean => {
  const [firstOffer] = text.clauses
    .map(clause => findValues(clause, readOfferWord))
    .flatMap(words =>
      words.includes('extra') && words[0] !== 'give'
        ? words.filter(word => word === 'sell')
        : words,
    );
  return (
    (firstOffer === 'give' || firstOffer === 'free') &&
    findPriceCandidates(text).every(({ euros }) => euros === 0)
  );
};
