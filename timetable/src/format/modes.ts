export const MODES = ['rail', 'bus'] as const;

export type Mode = (typeof MODES)[number];

export const MODE_BITS: Record<Mode, number> = { rail: 1, bus: 2 };

export type Vehicle =
  'tram' | 'metro' | 'train' | 'cable' | 'bus' | 'ferry' | 'taxi' | 'plane';

const BASIC_TYPES: Record<number, Vehicle> = {
  0: 'tram',
  1: 'metro',
  2: 'train',
  4: 'ferry',
  5: 'tram',
  6: 'cable',
  7: 'cable',
  12: 'metro',
};

const EXTENDED_HUNDREDS: Record<number, Vehicle> = {
  1: 'train',
  4: 'metro',
  9: 'tram',
  10: 'ferry',
  11: 'plane',
  12: 'ferry',
  13: 'cable',
  14: 'cable',
  15: 'taxi',
};

const RAIL_VEHICLES: Vehicle[] = ['tram', 'metro', 'train', 'cable'];

export function vehicleOf(routeType: number): Vehicle {
  return (
    BASIC_TYPES[routeType] ??
    EXTENDED_HUNDREDS[Math.floor(routeType / 100)] ??
    'bus'
  );
}

/** The mode of a route type, unless the operator overrides it. */
export function modeOf(routeType: number): Mode {
  return RAIL_VEHICLES.includes(vehicleOf(routeType)) ? 'rail' : 'bus';
}
