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
  { required: ['code', 'sms', 'request'], excluded: 'courier' },
  { required: ['verification', 'bank', 'obligation'] },
  { required: ['onlineBanking', 'claim'], excluded: 'safePayment' },
  { required: ['credentials', 'bank'] },
  { required: ['credentials', 'verification', 'account'] },
  { required: ['identityCopy'] },
  { required: ['remoteAccess'] },
  { required: ['bankApproval'] },

  // A page that poses as a courier, a bank or the marketplace.
  { required: ['link', 'money', 'claim'] },
  { required: ['link', 'courier', 'claim'], excluded: 'safePayment' },
  { required: ['link', 'courier'], excluded: 'reference' },
  { required: ['link', 'money'], excluded: 'reference' },
  { required: ['link', 'order', 'claim'] },
  { required: ['link', 'bank', 'claim'] },
  { required: ['courier', 'order', 'claim', 'money'], excluded: 'safePayment' },
  { required: ['link', 'alreadyPaid'] },
  { required: ['link', 'paymentDemand'] },
  { required: ['accountThreat', 'link'] },
  { required: ['accountThreat', 'claim'] },

  // A move to a channel where such a page can be sent without a warning.
  { required: ['messenger', 'money'], excluded: 'safePayment' },
  { required: ['messenger', 'courier'], excluded: 'reference' },
  { required: ['messenger', 'link'], excluded: 'reference' },
  { required: ['email', 'courier', 'claim'], excluded: 'reference' },
  { required: ['email', 'money', 'claim'], excluded: 'safePayment' },

  // A courier who is to bring cash, after the seller pays a fee.
  { required: ['courierWithCash'] },
  { required: ['courier', 'cashEnvelope'] },
  { required: ['releaseFee'] },
  { required: ['receivingMoney'] },
  { required: ['fee', 'money', 'obligation'], excluded: 'ordinaryCost' },
  { required: ['verification', 'amount', 'transfer'] },
  { required: ['fee', 'refund'] },

  // Money before the goods are seen.
  { required: ['money', 'inAdvance'], excluded: 'safePayment' },
  { required: ['amount', 'inAdvance'], excluded: 'safePayment' },
  { required: ['advanceDemand'] },
  { required: ['deposit', 'transfer'], excluded: 'safePayment' },
  { required: ['absence', 'money', 'transfer'], excluded: 'safePayment' },
  { required: ['absence', 'money', 'courier'], excluded: 'safePayment' },
  { required: ['absence', 'amount', 'transfer'], excluded: 'safePayment' },
  { required: ['absence', 'deposit'] },
  { required: ['untraceablePayment'] },
  { required: ['voucher', 'code'] },
  { required: ['voucher', 'photoRequest'] },

  // A payment that was never made.
  { required: ['overpayment', 'transfer', 'refund'] },
  { required: ['cheque', 'transfer'] },
  { required: ['heldPayment'], excluded: 'safePayment' },
];
