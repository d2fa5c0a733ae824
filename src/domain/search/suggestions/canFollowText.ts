import { foldText } from '../../text/foldText';
import { detectCategory } from '../../vocabulary/detectCategory';
import { getLexicon } from './lexicon';

/** The endings of the nouns that agree with an adjective, by its last letter. */
const AGREEING_ENDINGS: Record<string, RegExp> = {
  y: /[^aáeéioy]$/,
  a: /[aáčďľňšťž]$/,
  e: /[áeéioy]$/,
};
const BRAND = /[A-ZČŠŽ]/;

const isKnownAdjective = (foldedWord: string): boolean =>
  ['ý', 'é'].some(ending =>
    getLexicon()
      .spellings.get(foldedWord.slice(0, -1) + foldText(ending))
      ?.endsWith(ending),
  );

/**
 * Returns whether `name` is plausible after `leadingText`. It must agree with a
 * preceding adjective ("horský bicie" does not), or else keep the category.
 */
export const canFollowText = (leadingText: string, name: string): boolean => {
  const previousWord = foldText(leadingText).split(' ').pop() ?? '';
  const agreeingEnding = AGREEING_ENDINGS[previousWord.slice(-1)];
  if (agreeingEnding && isKnownAdjective(previousWord)) {
    const [firstWord = ''] = name.split(' ');
    return BRAND.test(firstWord) || agreeingEnding.test(firstWord);
  }
  const category = detectCategory(leadingText);
  return category === null || [category, null].includes(detectCategory(name));
};
