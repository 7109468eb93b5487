export const places = {
  title: 'Nearby places',
  offline: 'Nearby places need a connection',
  none: 'No places are listed near this station',
  rating: 'Rated {{rating}} of 5',
} as const;
