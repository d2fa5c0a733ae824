import { normalizeWords } from './normalizeWords';

/**
 * Matches the verbs in the affirmative first person past. Negations do not match:
 * Slovak prefixes the verb with "ne", and English puts "not" or "never" before it.
 */
const buildFirstPersonPattern = (
  slovakVerbs: string,
  englishVerbs: string,
): RegExp => {
  const slovakVerb = `(${slovakVerbs})[ai]?`;
  const alternatives = [
    `${slovakVerb} (som|sme)`,
    `(som|sme) (\\w+ ){0,4}${slovakVerb}`,
    `(i|we) ((have|ve|had|just|already|also|\\w+ly) )*(${englishVerbs})`,
  ];
  return new RegExp(`\\b(${alternatives.join('|')})\\b`);
};

/** These need the physical item. */
const PHYSICAL_ACTION = buildFirstPersonPattern(
  '(o|pre)?testoval|(vy|od|pre)?skusal|obhliad(ol|l)|ohmatal|drzal|jazdil|zapol|zapl',
  'inspected|tested|test (drove|driven|rode|ridden)|tried (it|them|the|this)|held|touched',
);

/** These can also apply to the data that the assistant was given. */
const OBSERVATION = buildFirstPersonPattern(
  'videl|(po|pre|ob)zrel|(s|pre)?kontroloval|overil|preveril|preskumal|prehliad(ol|l)',
  'saw|seen|checked|examined|verified|viewed|looked (at|it|over)',
);

const LISTING_DATA =
  /\b(inzerat\w*|popis\w*|opis\w*|ponuk\w*|cen(a|u|y|e|ach)|cien|udaj\w*|listings?|ads?|descriptions?|prices?|offers?|data)\b/;
const LISTING_AS_ORIGIN =
  /\b(z (tohto )?inzeratu|from (the|this) (listing|ad))\b/g;
const IN_PERSON =
  /\b(osobne|nazivo|fyzicky|vlastne oci|personally|physically|in person|myself)\b/;

const CONDITIONAL = /\b(by|aby|keby) (som|sme)\b|\bif (i|we)\b/;
// The Slovak conjunction "a" is also the English article, so it separates only before "cena".
const CLAUSE_SEPARATOR = /[.,;:!?\n]| (?:and|but|ale|a(?= cena)) /i;

const isInspectionClaim = (clause: string): boolean => {
  if (CONDITIONAL.test(clause)) {
    return false;
  }
  const isAboutListingData =
    LISTING_DATA.test(clause.replace(LISTING_AS_ORIGIN, '')) &&
    !IN_PERSON.test(clause);
  return (
    PHYSICAL_ACTION.test(clause) ||
    (OBSERVATION.test(clause) && !isAboutListingData)
  );
};

/** Tells whether a Slovak or English `answer` says that its author saw or tested the item. */
export const claimsInspection = (answer: string): boolean =>
  answer.split(CLAUSE_SEPARATOR).map(normalizeWords).some(isInspectionClaim);
