export const MyListingsScreen = (): null => null;
