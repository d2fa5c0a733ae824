/** The inverse of `parsePrice`: formats 2525 as "25,25" and 1000 as "10". */
export const formatPriceText = (priceCents: number): string =>
  (priceCents / 100).toFixed(2).replace('.00', '').replace('.', ',');
