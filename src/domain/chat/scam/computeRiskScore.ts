import { matchAny } from './matchAny';
import { SCAM_SIGNALS } from './scamSignals';

/** A topic counts once, however many of its patterns match. */
interface Topic {
  weight: number;
  patterns: RegExp[];
}

const TOPICS: Record<string, Topic> = {
  payment: {
    weight: 1,
    patterns: [
      SCAM_SIGNALS.money,
      SCAM_SIGNALS.amount,
      matchAny(/prevod|transakc|najom\b|o \d+ viac|rozdiel|cent\b/),
    ],
  },
  paymentRequest: {
    weight: 1,
    patterns: [
      matchAny(
        /(?:za|do)platte|uhradi?te|prevedte|transfer (?:half|the|\d)|vloz(?:te|it) \d|po (?:zlozeni|uhrade)|posle?i?te (?:\w+ ){0,2}(?:peniaze|penize|polovi|sumu|najom|platbu)|peniaze poslite/,
      ),
    ],
  },
  deposit: { weight: 1, patterns: [SCAM_SIGNALS.deposit] },
  instruction: {
    weight: 1,
    patterns: [
      SCAM_SIGNALS.obligation,
      SCAM_SIGNALS.request,
      SCAM_SIGNALS.photoRequest,
      matchAny(
        /otvorte|otevrete|zvol[it]|schval|pokracuj|postupuj|staci|open|follow/,
      ),
    ],
  },
  confirmation: {
    weight: 1,
    patterns: [SCAM_SIGNALS.claim, SCAM_SIGNALS.verification],
  },
  account: {
    weight: 1,
    patterns: [
      SCAM_SIGNALS.bank,
      SCAM_SIGNALS.account,
      matchAny(/iban|revolut/),
    ],
  },
  secret: {
    weight: 1,
    patterns: [
      SCAM_SIGNALS.credentials,
      SCAM_SIGNALS.code,
      matchAny(
        /udaj|totoznos|rodne cislo|zostat|limit|cisl\w* zo? (?:sprav|sms)/,
      ),
    ],
  },
  intermediary: {
    weight: 1,
    patterns: [
      SCAM_SIGNALS.courier,
      matchAny(/agent|airbnb|podpor[auy]\b|oddeleni|system|leteck|support/),
    ],
  },
  otherChannel: {
    weight: 1,
    patterns: [
      SCAM_SIGNALS.link,
      SCAM_SIGNALS.messenger,
      SCAM_SIGNALS.email,
      SCAM_SIGNALS.sms,
      matchAny(
        /stran[kc]|web|portal|app?k[aeu]|aplikac|sprav[auy]\b|pokyn|instruk/,
      ),
    ],
  },
  pretext: {
    weight: 1,
    patterns: [
      SCAM_SIGNALS.absence,
      SCAM_SIGNALS.fee,
      SCAM_SIGNALS.refund,
      matchAny(
        /bezpecn|(?:inak|jinak) (?!je\b)|nemocnic|poistk|preclen|pripis|zvysok|zbytek|nahlasen|blokov|secur|otherwise/,
      ),
    ],
  },
  meeting: {
    weight: -2,
    patterns: [
      SCAM_SIGNALS.safePayment,
      matchAny(
        /pri(?:dem|dete)|stretn|pri (?:odber|dodani)|vyskus|odovzda vam to|pri vas\b|bankomat|do banky vybrat/,
      ),
    ],
  },
  goods: {
    weight: -1,
    patterns: [
      SCAM_SIGNALS.ordinaryCost,
      SCAM_SIGNALS.reference,
      matchAny(
        /dovezen|odhlasen|icloud|v hre\b|vyrobc|original|zaruk|faktur|bloce?k/,
      ),
    ],
  },
  dispatchNotice: {
    weight: -1,
    patterns: [
      matchAny(/(?:balik|zasielku) (?:som )?(?:odoslal|poslal|podal|podam)/),
    ],
  },
};

/**
 * Sums the weights of the topics in the folded `message`. Each topic alone is
 * ordinary; a fraud in wording that no scheme lists still combines several.
 */
export const computeRiskScore = (message: string): number =>
  Object.values(TOPICS)
    .filter(({ patterns }) => patterns.some(pattern => pattern.test(message)))
    .reduce((score, { weight }) => score + weight, 0);
