import {
  METRES_PER_DEGREE,
  RADIANS,
  type Point,
} from '@offline-transit/timetable/geo';

/** Kilometres east and north of Central. */
export interface Spot {
  x: number;
  y: number;
}

export interface Site extends Spot {
  id: SiteId;
  name: string;
  code: number;
}

type Entry = [name: string, x: number, y: number];

const RAIL_STATIONS = {
  central: ['Central', 0, 0],
  lighthouse: ['Lighthouse Point', -4.6, 6.4],
  saltmarsh: ['Saltmarsh', -4, 5.1],
  cannery: ['Cannery Wharf', -3, 4],
  ropewalk: ['Ropewalk', -1.9, 3.1],
  museum: ['Maritime Museum', -0.9, 2.1],
  cityhall: ['City Hall', -0.25, 1],
  foundry: ['Foundry', 0.35, -1.3],
  southgate: ['Southgate', 0.95, -2.5],
  willow: ['Willow Junction', 1.7, -3.6],
  fairgrounds: ['Fairgrounds', 2.8, -4.6],
  cargo: ['Cargo Road', 4.1, -5.3],
  airport: ['Airport', 5.5, -5.6],
  heron: ['Heron Marsh', 1.7, -5],
  pelican: ['Pelican Beach', 1, -6.4],
  ferry: ['Ferry Terminal', -2.8, -0.6],
  harbor: ['Harbor Square', -1.4, -0.3],
  market: ['Market Hall', 1.1, 0.3],
  juniper: ['Juniper Park', 2.4, 0.8],
  hospital: ["St. Brigid's Hospital", 3.5, 1.6],
  university: ['University', 4.4, 2.7],
  observatory: ['Observatory', 5, 4],
  cedar: ['Cedar Heights', 5.3, 5.4],
  northwood: ['Northwood', 1.5, 6.7],
  orchard: ['Orchard Lane', 1, 5.3],
  millpond: ['Millpond', 0.8, 3.9],
  stadium: ['Stadium', 0.9, 2.6],
  library: ['Library', 1.15, 1.45],
  drydock: ['Dry Dock', -0.9, -2.4],
  shipyard: ['Shipyard', -2, -3.4],
  driftwood: ['Driftwood Cove', -2.7, -4.7],
  oldtown: ['Old Town', -1.65, 0.95],
  garden: ['Botanic Garden', 2.05, 2],
  plaza: ['Plaza del Río', 1.8, -0.7],
  fish: ['Fish Market', -0.7, -1.15],
} satisfies Record<string, Entry>;

const STREET_STOPS = {
  main1: ['Main & 1st', 0.55, -0.3],
  main9: ['Main & 9th', 2.8, -0.7],
  main15: ['Main & 15th', 3.8, -0.6],
  main21: ['Main & 21st', 4.8, -0.6],
  eastfield: ['Eastfield Mall', 5.9, -0.4],
  customs: ['Customs House', -0.7, 0.15],
  chapel: ['Chapel Street', -2.2, 1.8],
  seawall: ['Seawall Park', -3, 2.6],
  dunes: ['Dunes Road', -4, 3.7],
  alder4: ['Alder & 4th', 0.3, 1.8],
  alder12: ['Alder & 12th', -0.1, 3],
  alder20: ['Alder & 20th', -0.4, 4.2],
  school: ['Fernhill School', -0.6, 5.3],
  fernhill: ['Fernhill', -0.7, 6.5],
  laurel: ['Laurel & Pine', -1.7, 4.1],
  tannery: ['Tannery Bridge', 2.1, 3.7],
  college: ['College Avenue', 3.3, 3.3],
  vineyard: ['Vineyard Road', 2.5, 5.4],
  reservoir: ['Reservoir', 3.9, 5.7],
  quarry: ['Quarry Gate', 6.2, 4.6],
  summit: ['Summit Trailhead', 6.8, 3.4],
  science: ['Science Park', 5.5, 2],
  maple: ['Maple & 27th', 5.9, 0.8],
  brick: ['Brickworks', 3.7, -1.7],
  meadow: ['Meadowbrook', 3.5, -2.8],
  poplar: ['Poplar Circle', 3.2, -3.7],
  mill: ['Mill & Canal', 2.3, -2.4],
  canal: ['Canal Locks', 0, -2.7],
  tech: ['Kestrel Business Park', 5, -2.8],
  hangar: ['Hangar Way', 5.6, -4.2],
  boat: ['Boatyard Lane', -0.6, -3.8],
  lagoon: ['Lagoon Drive', -0.5, -5],
  sandpiper: ['Sandpiper Way', -1.4, -5.8],
  rose: ['Rose Hill', 3.1, 2.3],
  otter: ['Otter Island', -5.4, 0.4],
  gull: ['Gull Rock Pier', -4.3, -0.9],
} satisfies Record<string, Entry>;

export type SiteId = keyof typeof RAIL_STATIONS | keyof typeof STREET_STOPS;

export const SITES = Object.fromEntries(
  Object.entries<Entry>({ ...RAIL_STATIONS, ...STREET_STOPS }).map(
    ([id, [name, x, y]], i) => [id, { id, name, x, y, code: 1000 + i * 10 }],
  ),
) as Record<SiteId, Site>;

export function isRailStation(site: Site): boolean {
  return site.id in RAIL_STATIONS;
}

const CENTRAL: Point = { lat: 40.79, lon: -124.1 };
const KM_PER_DEGREE = METRES_PER_DEGREE / 1000;

export function pointAt({ x, y }: Spot): Point {
  const shrink = Math.cos(CENTRAL.lat * RADIANS);
  return {
    lat: Number((CENTRAL.lat + y / KM_PER_DEGREE).toFixed(6)),
    lon: Number((CENTRAL.lon + x / KM_PER_DEGREE / shrink).toFixed(6)),
  };
}
