import { accentOf, type Accent } from './accent';
import { brand } from './brand';

export interface Palette extends Accent {
  ground: string;
  card: string;
  /** A control that sits on a card. */
  control: string;
  /** The chosen segment, or a card that floats over a map. */
  raised: string;
  hairline: string;
  text: string;
  secondary: string;
  /** Green that means something: a first departure, an alarm that is set. */
  good: string;
  goodTint: string;
  link: string;
  warning: string;
  warningTint: string;
  danger: string;
  dangerTint: string;
  land: string;
  /** What lies on the land. It stays quiet, so that the lines stand out. */
  map: {
    water: string;
    park: string;
    road: string;
    motorway: string;
    kerb: string;
    path: string;
    name: string;
    waterName: string;
  };
  /** Text for a short to a long wait or walk. */
  timeScale: readonly [string, string, string, string];
}

/** The same scale as fills. */
export const TIME_FILLS = ['#53C46C', '#C5DB4A', '#FFBE45', '#FF8A75'] as const;

const branded = (colors: Palette): Palette =>
  brand.color ? { ...colors, ...accentOf(brand.color, colors) } : colors;

export const LIGHT = branded({
  ground: '#FFFFFF',
  card: '#F3F2F8',
  control: '#E4E3EB',
  raised: '#FFFFFF',
  hairline: '#DEDDE5',
  text: '#000000',
  secondary: '#66666B',
  fill: '#53C46C',
  onFill: '#000000',
  accent: '#1B7A34',
  accentTint: '#E3F6E7',
  good: '#1B7A34',
  goodTint: '#E3F6E7',
  link: '#0662DB',
  warning: '#7A4A00',
  warningTint: '#FFF2D6',
  danger: '#B3261E',
  dangerTint: '#FDE9E7',
  land: '#F2F0E9',
  map: {
    water: '#C2DFEA',
    park: '#D8E9CC',
    road: '#FFFFFF',
    motorway: '#FCF0D2',
    kerb: '#DAD6CA',
    path: '#D3CDBE',
    name: '#62666E',
    waterName: '#2F6478',
  },
  timeScale: ['#1B7A34', '#5F7000', '#9A5600', '#B3261E'],
});

export const DARK = branded({
  ground: '#0E0E11',
  card: '#1E1E23',
  control: '#303038',
  raised: '#34343C',
  hairline: '#34343C',
  text: '#F5F5F7',
  secondary: '#A8A8B0',
  fill: '#53C46C',
  onFill: '#000000',
  accent: '#6FD886',
  accentTint: '#15301C',
  good: '#6FD886',
  goodTint: '#15301C',
  link: '#7DB3FF',
  warning: '#FFD489',
  warningTint: '#352808',
  danger: '#FF9C92',
  dangerTint: '#3D1714',
  land: '#1B1D21',
  map: {
    water: '#142B3A',
    park: '#1B2A21',
    road: '#34373E',
    motorway: '#454440',
    kerb: '#292C32',
    path: '#3A3D44',
    name: '#989CA6',
    waterName: '#7FAEC6',
  },
  timeScale: ['#6FD886', '#CFDF62', '#FFBE45', '#FF9C92'],
});

/** The minutes up to which a time keeps each of the first three colours. */
const TIME_STEPS = { wait: [5, 15, 30], walk: [5, 10, 20] };

/** An index into `timeScale` and `TIME_FILLS`. */
export function timeStep(
  kind: keyof typeof TIME_STEPS,
  minutes: number,
): 0 | 1 | 2 | 3 {
  return TIME_STEPS[kind].filter((limit) => minutes > limit).length as
    0 | 1 | 2 | 3;
}
