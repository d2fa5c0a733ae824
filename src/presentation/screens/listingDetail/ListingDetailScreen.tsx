export const ListingDetailScreen = (): null => null;
