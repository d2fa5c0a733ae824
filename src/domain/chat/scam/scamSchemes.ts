import type { ScamSignal } from './scamSignals';

/** A message fits when it has every `required` signal and no `excluded` one. */
export interface ScamScheme {
  required: ScamSignal[];
  excluded?: ScamSignal;
}

export const SCAM_SCHEMES: ScamScheme[] = [
  // Secrets that no sale needs.
  { required: ['cardData'] },
  { required: ['secretCode'], excluded: 'courier' },
  { required: ['secretCode', 'money'], excluded: 'safePayment' },
  { required: ['credentials', 'bank'] },
  { required: ['identityCopy'] },
  { required: ['remoteAccess'] },
  { required: ['bankApproval'] },

  // A page that poses as a courier, a bank or the marketplace.
  { required: ['link', 'money', 'claim'] },
  { required: ['link', 'courier', 'claim'], excluded: 'safePayment' },
  { required: ['link', 'courier', 'money'], excluded: 'harmlessContent' },
  { required: ['link', 'order', 'claim'] },
  { required: ['link', 'bank', 'claim'] },
  { required: ['link', 'alreadyPaid'] },
  { required: ['link', 'paymentDemand'] },
  { required: ['paymentLink'] },
  { required: ['accountThreat', 'link'] },
  { required: ['accountThreat', 'claim'] },

  // A move to a channel where such a page can be sent without a warning.
  { required: ['messenger', 'money'], excluded: 'safePayment' },
  { required: ['messenger', 'link'], excluded: 'harmlessContent' },
  { required: ['email', 'money', 'claim'], excluded: 'safePayment' },

  // A courier who is to bring cash, after the seller pays a fee.
  { required: ['courierWithCash'] },
  { required: ['courier', 'cashEnvelope'] },
  { required: ['releaseFee'] },
  { required: ['fee', 'refund'] },

  // Money before the goods are seen.
  { required: ['money', 'inAdvance'], excluded: 'safePayment' },
  { required: ['amount', 'inAdvance'], excluded: 'safePayment' },
  { required: ['deposit', 'transfer'], excluded: 'safePayment' },
  { required: ['absence', 'money', 'transfer'], excluded: 'safePayment' },
  { required: ['absence', 'money', 'courier'], excluded: 'safePayment' },
  { required: ['untraceablePayment'] },
  { required: ['voucher', 'code'] },

  // A payment that was never made.
  { required: ['overpayment', 'transfer', 'refund'] },
  { required: ['heldPayment'] },
];
