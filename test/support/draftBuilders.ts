import { createEmptyDraft } from '../../src/domain/posting/draft';

export const STROLLER_TEXT =
  'Predám kočík Cybex Balios, ako nový, 180 €, Trnava';

export const buildNewPhoto = (localId, overrides = {}) => ({
  localId,
  width: 800,
  height: 600,
  isUploaded: false,
  ...overrides,
});

export const buildDraft = (overrides = {}) => ({
  ...createEmptyDraft(),
  sellerText: STROLLER_TEXT,
  ...overrides,
});
