const { asin, cos, min, sin, sqrt, PI } = Math;

export interface Place {
  lat: number;
  lon: number;
}

export function haversine(a: Place, b: Place) {
  const radians = (degrees: number) => (degrees * PI) / 180;
  const h =
    sin(radians(b.lat - a.lat) / 2) ** 2 +
    cos(radians(a.lat)) *
      cos(radians(b.lat)) *
      sin(radians(b.lon - a.lon) / 2) ** 2;
  return 2 * 6_371_000 * asin(min(1, sqrt(h)));
}
