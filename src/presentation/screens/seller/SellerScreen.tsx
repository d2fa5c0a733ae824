export const SellerScreen = (): null => null;
