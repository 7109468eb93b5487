export type { Favorite, FavoriteTarget } from './domain/favorite';
export { FavoriteStar } from './presentation/favorite-star';
export {
  loadFavorites,
  moveFavorite,
  removeFavorite,
} from './presentation/favorites-store';
export { useFavorites } from './presentation/use-favorites';
