import { headingAt } from './curve';
import { TRAM, type SampleLine } from './lines';
import {
  isRailStation,
  pointAt,
  type Site,
  type SiteId,
  type Spot,
} from './sites';
import type { Row } from './tables';

const WITH_STAIRS_ONLY: SiteId[] = ['oldtown', 'ropewalk', 'summit'];
const HALF_STREET_KM = 0.012;
const BUS_BAY_KM = 0.045;
const ENTRANCE_KM = 0.06;

/** Lays out each stop as the first trip that needs it comes by. */
export class StopLayout {
  readonly rows: Row[] = [];
  private readonly streets = new Map<Site, Spot>();
  private readonly platforms = new Map<Site, string[]>();
  private readonly ids = new Set<string>();

  /** The `stop_id` at which a line calls at one position of a path. */
  stopAt(line: SampleLine, path: readonly Site[], index: number): string {
    const site = path[index]!;
    const heading = headingAt(path, index);
    if (isRailStation(site)) this.addStation(site, heading);
    return line.type === TRAM
      ? this.platform(site, line, heading)
      : this.kerb(site, heading);
  }

  /** Each rail line has a platform for each direction. */
  private platform(site: Site, line: SampleLine, heading: Spot): string {
    const key = `${line.id} ${heading.x + heading.y / 2 > 0}`;
    const keys = this.platforms.get(site) ?? [];
    if (!keys.includes(key)) this.platforms.set(site, [...keys, key]);
    const number = this.platforms.get(site)!.indexOf(key) + 1;
    return this.add(
      `${site.id}-${number}`,
      site,
      rightOf(site, heading, HALF_STREET_KM / 2),
      { parent_station: site.id, platform_code: number },
    );
  }

  /** Buses share one stop on each side of the street. */
  private kerb(site: Site, heading: Spot): string {
    const street = this.streets.get(site) ?? heading;
    this.streets.set(site, street);
    const forward = street.x * heading.x + street.y * heading.y >= 0;
    const side = forward ? 'a' : 'b';
    const km = isRailStation(site) ? BUS_BAY_KM : HALF_STREET_KM;
    return this.add(
      `${site.id}-${side}`,
      site,
      rightOf(site, street, forward ? km : -km),
      {
        stop_code: site.code + (forward ? 1 : 2),
        ...(isRailStation(site) && {
          parent_station: site.id,
          platform_code: side.toUpperCase(),
        }),
      },
    );
  }

  private addStation(site: Site, heading: Spot): void {
    this.add(site.id, site, site, { stop_code: site.code, location_type: 1 });
    [ENTRANCE_KM, -ENTRANCE_KM].forEach((km, i) =>
      this.add(`${site.id}-door${i + 1}`, site, rightOf(site, heading, km), {
        location_type: 2,
        parent_station: site.id,
      }),
    );
  }

  private add(id: string, site: Site, spot: Spot, fields: Row): string {
    if (this.ids.has(id)) return id;
    this.ids.add(id);
    const { lat, lon } = pointAt(spot);
    this.rows.push({
      stop_id: id,
      stop_name: site.name,
      stop_lat: lat,
      stop_lon: lon,
      wheelchair_boarding: WITH_STAIRS_ONLY.includes(site.id) ? 2 : 1,
      ...fields,
    });
    return id;
  }
}

function rightOf(spot: Spot, heading: Spot, km: number): Spot {
  return { x: spot.x + heading.y * km, y: spot.y - heading.x * km };
}
