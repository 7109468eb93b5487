export const pickers = {
  nearest: 'Nearest to me',
  favorites: 'Favorites',
  recent: 'Recent',
  all: 'All stations',
} as const;
