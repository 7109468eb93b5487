export type { Favorite, FavoriteTarget } from './domain/favorite';
export { FavoriteStar } from './presentation/favorite-star';
export * from './presentation/favorites-store';
export * from './presentation/use-favorite-times';
