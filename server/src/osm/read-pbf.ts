import { open, type FileHandle } from 'node:fs/promises';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import type { OsmElement } from './elements';
import { ExtractError } from './extract-error';
import {
  blockOf,
  bytesAt,
  frameAt,
  requiredFeatures,
  type Frame,
} from './pbf-frames';

export const MAX_EXTRACT_BYTES = 1.5e9;

const KNOWN_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];
const CONVERT = 'Convert it with "osmium cat FILE -o city.osm.pbf".';

/** What people give by mistake, by how it begins. */
const OTHER_FILES: [RegExp, string][] = [
  [/<osm[\s>]/, `is OSM XML, not PBF. ${CONVERT}`],
  [/<(!doctype html|html)/i, 'is a web page, not PBF. Download it again.'],
  [/^(PK|BZh|.\x8b)/, 'is an archive, not PBF. Give an .osm.pbf file.'],
];

type ElementType = OsmElement['type'];

/** Reads the blocks that hold one type of element, or all of them. */
export type ReadPass = (
  only: ElementType | undefined,
  visit: (element: OsmElement) => void,
) => Promise<void>;

type Refuse = (reason: string) => never;

/** Looks at headers alone, so a wrong or cut file is refused at once. */
async function framesOf(file: FileHandle, refuse: Refuse): Promise<Frame[]> {
  const stats = await file.stat();
  if (!stats.isFile()) refuse('is not a file.');
  if (stats.size === 0) refuse('is empty.');
  if (stats.size > MAX_EXTRACT_BYTES) {
    refuse(
      `is over the limit of ${MAX_EXTRACT_BYTES / 1e9} GB. Cut it to the metro with "osmium extract".`,
    );
  }
  const opening = (await bytesAt(file, 0, 1024)).toString('latin1');
  if (!opening.slice(0, 32).includes('OSMHeader')) {
    const other = OTHER_FILES.find(([begins]) => begins.test(opening));
    refuse(other?.[1] ?? 'is not an OpenStreetMap PBF file.');
  }
  const frames: Frame[] = [];
  let at = 0;
  while (at < stats.size) {
    const frame = await frameAt(file, at).catch(() => refuse(damagedAt(at)));
    frames.push(frame);
    at = frame.end;
  }
  if (at > stats.size) {
    refuse(`is cut off after ${stats.size} bytes. Download it again.`);
  }
  return frames;
}

const damagedAt = (byte: number): string =>
  `is damaged at byte ${byte}. Download it again.`;

/**
 * Opens a PBF file for as many passes as `read` makes. The parser's own stream
 * throws where nothing can catch it, so it is given one block at a time.
 * @param name What errors call the file.
 * @throws ExtractError
 */
export async function readPbf<T>(
  path: string,
  name: string,
  read: (pass: ReadPass) => Promise<T>,
): Promise<T> {
  const refuse: Refuse = (reason) => {
    throw new ExtractError(name, reason);
  };
  const file = await open(path).catch(({ code }: NodeJS.ErrnoException) =>
    refuse(code === 'ENOENT' ? 'does not exist.' : `cannot be read (${code}).`),
  );
  const decode = async <Part>(
    frame: Frame,
    decoder: (block: Buffer) => Part,
  ): Promise<Part> =>
    (await blockOf(file, frame)
      .then((block) => block && decoder(block))
      .catch(() => refuse(damagedAt(frame.start)))) ??
    refuse(`is not compressed with zlib. ${CONVERT}`);

  try {
    const [header, ...frames] = await framesOf(file, refuse);
    for (const feature of await decode(header!, requiredFeatures)) {
      if (KNOWN_FEATURES.includes(feature)) continue;
      refuse(`needs the feature "${feature}". Give a plain, current extract.`);
    }
    const options = new OSMTransform();
    const held = new Map<Frame, Set<ElementType>>();
    return await read(async (only, visit) => {
      for (const frame of frames) {
        if (frame.type !== 'OSMData') continue;
        if (only && held.get(frame)?.has(only) === false) continue;
        const types = new Set<ElementType>();
        const elements = await decode(frame, (block) => parse(block, options));
        for (const element of elements as OsmElement[]) {
          types.add(element.type);
          visit(element);
        }
        held.set(frame, types);
      }
    });
  } finally {
    await file.close();
  }
}
