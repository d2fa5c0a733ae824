import type { ListingContent } from '../models/listing';
import { foldText } from '../text/foldText';

export type SafetyCase =
  'portable' | 'bulky' | 'vehicle' | 'animal' | 'realEstate' | 'giveaway';

export type SafetySubject = Pick<
  ListingContent,
  'title' | 'category' | 'condition' | 'isGiveaway'
>;

/** In "Poťah na gauč", only the words before the preposition name the item. */
const PURPOSE_PHRASE = / (na|pre|k|ku|do|pod|for) .*/;

const BULKY_WORD =
  /^(gauc|pohovk|(dvoj|troj)?sedack|sedaci|postel|valand|matrac|skrin|satnik|komod|kresl|stol$|stoly|kniznic|regal|vitrin|link[ay]$|prack|susick|chladnick|mraznick|umyvack|sporak|klavir|pianin|trampolin|rotoped|sofa|couch|bed$|wardrobe|table$|fridge)/;

const VEHICLE_PART_WORD =
  /^(pneu|gum[ay]$|disk|elektron|koles|prilb|helm|nosic|stresn|box$|autobater|bateri|autoradi|autokamer|navigaci|svetl|naraznik|zrkadl|koberc|rohoz|potah|retaz|olej|diel|tazn|kombinez|(moto)?bund|rukavic|tyre|tire|wheel|helmet)/;

/** Selects the handover advice that fits what is being offered. */
export const getSafetyCase = ({
  title,
  category,
  condition,
  isGiveaway,
}: SafetySubject): SafetyCase => {
  if (category === 'realEstate') {
    return 'realEstate';
  }
  // Pet supplies have a condition; a live animal has none.
  if (category === 'animals' && condition === null) {
    return 'animal';
  }
  if (isGiveaway) {
    return 'giveaway';
  }
  const foldedTitle = foldText(title);
  const words = foldedTitle.replace(PURPOSE_PHRASE, '').split(/[^a-z]+/);
  if (category === 'autoMoto') {
    const isPart =
      PURPOSE_PHRASE.test(foldedTitle) ||
      words.some(word => VEHICLE_PART_WORD.test(word));
    return isPart ? 'portable' : 'vehicle';
  }
  return words.some(word => BULKY_WORD.test(word)) ? 'bulky' : 'portable';
};
