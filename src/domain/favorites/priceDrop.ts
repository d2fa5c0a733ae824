/** Returns 0 when the price has not dropped. A giveaway's null price counts as 0 cents. */
export const getPriceDropCents = (
  savedPriceCents: number | null,
  currentPriceCents: number | null,
): number => Math.max(0, (savedPriceCents ?? 0) - (currentPriceCents ?? 0));
