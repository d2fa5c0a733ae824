export const FavoritesScreen = (): null => null;
