import { normalizeWords } from './normalizeWords';

// Endings are explicit, because "plátno", "platný", "záplata" and "prevodovka" share the stems.
const SLOVAK_AND_CZECH_PATTERNS = [
  /\b(za|pre|do)?plat(it|im|ime|is|ite|ia|il|ila|ili|eni\w*|en[aeouy])\b/,
  /\b(zaplat|zaplatte|zaplati|(za)?placen\w+)\b/,
  /\b(sa|se) (\w+ ){0,3}plati\b|\bplati (sa|se|vopred|dopredu|predem)\b/,
  /\bplat(b\w+|ieb|eb|obn\w+|ebn\w+)\b/,
  /\b(uhrad|hotovost|dobierk|dobirk|preddav|splatk|kauci|bankov)\w*/,
  /\bzaloh(a|u|y|e|ou)\b|\bzaloze\b/,
  /\b(prevodom|prevodem)\b/,
  /\bna (\w+ )?ucet\b|\bcisl\w+ (\w+ )?uctu\b/,
  /\b(cisl|udaj|kod)\w* (\w+ ){0,2}kart(y|e)\b/,
  /\b(kartou|kreditk\w+)\b/,
  /\b(posl|posiel|posil|prev[ei]|vrat|chce|pyta|ziada)\w* (\w+ ){0,3}pen(iaz|iz|az|ez)/,
  /\b(peniaze|penize|sumu|eur) (\w+ ){0,3}(posl\w+|vopred|dopredu|predem|spat|zpet)\b/,
];

const ENGLISH_PATTERNS = [
  /\b(pre)?(pay|pays|paying|paid|payments?)\b/,
  /\b(cash|deposit|escrow|refund|upfront|instal?lments?)\b/,
  /\b(bank|wire|money) (transfer|account|details)\b/,
  /\b(credit|debit|gift|by) cards?\b|\bcard (number|details)\b/,
  /\b(send|sending|sent|transfer|wire) (\w+ ){0,3}(money|funds)\b/,
  /\bmoney (first|back|in advance|up front)\b/,
];

const PAYMENT_METHODS =
  /\b(iban|cvv|cvc|paypal\w*|revolut(e|u|om|em)?|western union|bitcoin\w*)\b/;

const PAYMENT_PATTERNS = [
  ...SLOVAK_AND_CZECH_PATTERNS,
  ...ENGLISH_PATTERNS,
  PAYMENT_METHODS,
];

const HARDWARE_CARD = /\b(grafick\w+|pam[ae]tov\w+|zvukov\w+|sim|sd) kart\w+/g;

/** Recognizes a question about payment in Slovak, Czech or English, with or without diacritics. */
export const isPaymentQuestion = (question: string): boolean => {
  const words = normalizeWords(question).replace(HARDWARE_CARD, '');
  return PAYMENT_PATTERNS.some(pattern => pattern.test(words));
};
