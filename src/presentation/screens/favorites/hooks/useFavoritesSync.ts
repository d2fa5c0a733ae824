export const useFavoritesSync = (): void => {};
