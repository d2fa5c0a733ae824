export interface FavoriteRepository {}
