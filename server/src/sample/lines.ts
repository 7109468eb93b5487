import type { SiteId } from './sites';

export const TRAM = 0;
const BUS = 3;
export const FERRY = 4;

export interface SampleLine {
  id: string;
  shortName: string;
  longName: string;
  type: number;
  color: string;
  /** Trips take these in turn. One that ends where it starts runs one way. */
  paths: SiteId[][];
  /** Minutes between trips by day on weekdays. */
  every: number;
  /** The hours of the first and last departures; the last may pass 24. */
  hours: [first: number, last: number];
  weekdaysOnly?: true;
  /** Published as a frequency, without exact times. */
  frequency?: true;
  /** Where outbound trips end in the last hour. */
  lateTerminus?: SiteId;
  onRequest?: SiteId;
  /** The line that its vehicles go on as, where one leaves a minute after they end. */
  continuesAs?: string;
  /** Its trips are numbered from here, the two directions in turn. */
  firstNumber?: number;
  /** Which of its trips take a wheelchair. */
  access?: 'all' | 'every other';
}

// prettier-ignore
const RED_TRUNK: SiteId[] = ['lighthouse', 'saltmarsh', 'cannery', 'ropewalk', 'museum', 'cityhall', 'central', 'foundry', 'southgate', 'willow'];

// prettier-ignore
export const LINES: SampleLine[] = [
  {
    id: 'red', shortName: 'R', longName: 'Red Line', type: TRAM, color: 'D7263D', every: 8, hours: [5, 24.5],
    paths: [[...RED_TRUNK, 'fairgrounds', 'cargo', 'airport'], [...RED_TRUNK, 'heron', 'pelican']],
  },
  {
    id: 'blue', shortName: 'B', longName: 'Blue Line', type: TRAM, color: '1668D9', every: 10, hours: [5.25, 24], lateTerminus: 'university',
    paths: [['ferry', 'harbor', 'central', 'market', 'juniper', 'hospital', 'university', 'observatory', 'cedar']],
  },
  {
    id: 'green', shortName: 'G', longName: 'Green Line', type: TRAM, color: '13854A', every: 12, hours: [5.5, 23.5], firstNumber: 301, access: 'all',
    paths: [['northwood', 'orchard', 'millpond', 'stadium', 'library', 'market', 'foundry', 'drydock', 'shipyard', 'driftwood']],
  },
  {
    id: 'loop', shortName: 'L', longName: 'Downtown Loop', type: TRAM, color: 'F2A900', every: 10, hours: [6, 23],
    paths: [['harbor', 'oldtown', 'museum', 'stadium', 'garden', 'juniper', 'plaza', 'foundry', 'fish', 'harbor']],
  },
  {
    id: '1', shortName: '1', longName: 'Main Street', type: BUS, color: 'C2410C', every: 12, hours: [5, 23.5],
    paths: [['harbor', 'customs', 'central', 'main1', 'plaza', 'main9', 'main15', 'main21', 'eastfield']],
  },
  {
    id: '2', shortName: '2', longName: 'Alder Avenue', type: BUS, color: '7C3AED', every: 15, hours: [5.5, 23],
    paths: [['central', 'cityhall', 'alder4', 'alder12', 'alder20', 'school', 'fernhill']],
  },
  {
    id: '3', shortName: '3', longName: 'Seawall', type: BUS, color: '0E7490', every: 20, hours: [6, 22],
    paths: [['fish', 'harbor', 'oldtown', 'chapel', 'seawall', 'dunes', 'saltmarsh']],
  },
  {
    id: '4', shortName: '4', longName: 'North Crosstown', type: BUS, color: 'BE185D', every: 15, hours: [6, 22.5],
    paths: [['cannery', 'laurel', 'alder20', 'millpond', 'tannery', 'college', 'university']],
  },
  {
    id: '5', shortName: '5', longName: 'South Crosstown', type: BUS, color: '4D7C0F', every: 20, hours: [6, 22],
    paths: [['drydock', 'canal', 'southgate', 'mill', 'meadow', 'tech']],
  },
  {
    id: '7', shortName: '7', longName: 'Hospital – Fairgrounds', type: BUS, color: '1D4ED8', every: 20, hours: [5.75, 22],
    paths: [['college', 'rose', 'hospital', 'main15', 'brick', 'meadow', 'poplar', 'fairgrounds']],
  },
  {
    id: '10', shortName: '10', longName: 'Campus Shuttle', type: BUS, color: 'FACC15', every: 10, hours: [7, 21], frequency: true,
    paths: [['university', 'science', 'maple', 'eastfield']],
  },
  {
    id: '12', shortName: '12', longName: 'Hill Villages', type: BUS, color: '92400E', every: 40, hours: [6.5, 19.5], onRequest: 'quarry',
    paths: [['school', 'orchard', 'vineyard', 'reservoir', 'cedar', 'quarry', 'summit']],
  },
  {
    id: '15', shortName: '15', longName: 'Lagoon Circular', type: BUS, color: '0F9D8A', every: 30, hours: [6.5, 21],
    paths: [['shipyard', 'boat', 'lagoon', 'sandpiper', 'driftwood', 'shipyard']],
  },
  {
    id: '20x', shortName: '20X', longName: 'Business Park Express', type: BUS, color: '475569', every: 30, hours: [6, 19], weekdaysOnly: true, continuesAs: '2',
    paths: [['central', 'main1', 'plaza', 'brick', 'tech', 'hangar', 'airport']],
  },
  {
    id: 'n1', shortName: 'N1', longName: 'Night Owl', type: BUS, color: '312E81', every: 20, hours: [23, 27.5],
    paths: [['university', 'rose', 'garden', 'library', 'central', 'foundry', 'southgate', 'willow']],
  },
  {
    id: 'f', shortName: 'F', longName: 'Bay Ferry', type: FERRY, color: '38BDF8', every: 45, hours: [7, 20], access: 'every other',
    paths: [['ferry', 'gull', 'otter']],
  },
];
