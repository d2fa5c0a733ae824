export const CharityScreen = (): null => null;
