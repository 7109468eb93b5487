export type { Favorite, FavoriteTarget, Targets } from './domain/favorite';
export { distinctionsOf, type Distinction } from './domain/namesakes';
export { FavoriteStar } from './presentation/favorite-star';
export * from './presentation/favorites-store';
export * from './presentation/use-favorite-stations';
export * from './presentation/use-favorite-times';
