import { METRES_PER_DEGREE, type Point } from '@offline-transit/timetable/geo';
import type { StreetTile } from '@offline-transit/timetable/streets';
import { joinedOutlines } from '@/core/map/streets/outlines';
import { Room } from '@/core/map/streets/room';
import { streetNames } from '@/core/map/streets/street-names';

// A unit is a metre and a pixel, from the view's top left corner.
const UNIT = 1 / METRES_PER_DEGREE;
const FRAME = { x: 0, y: 0, width: 400, height: 400 };
const at = (x: number, y: number): Point => ({ lat: -y * UNIT, lon: x * UNIT });
const VIEW = { ...FRAME, center: at(200, 200), metresPerPixel: 1 };

const tile = (parts: Partial<StreetTile>): StreetTile => ({
  key: '',
  origin: at(0, 0),
  degreesPerUnit: { lat: UNIT, lon: UNIT },
  areas: [],
  ways: [],
  districts: [],
  ...parts,
});

const street = (name: string, ...points: number[]) => ({
  kind: 'street' as const,
  name,
  points,
});

const named = (ways: StreetTile['ways'], room = new Room(FRAME, 5.5)) =>
  streetNames([tile({ ways })], VIEW, room);

test('a name lies on its street, and reads from left to right', () => {
  const [name] = named([street('Mill Street', 400, 100, 0, 100)]);
  const { course } = name!;
  expect(course.map(({ y }) => Math.round(y))).toEqual(course.map(() => 100));
  expect(course[0]!.x).toBeLessThan(200);
  expect(course.at(-1)!.x).toBeGreaterThan(200);
});

test('a name goes beside a street that a line runs along', () => {
  const room = new Room(FRAME, 5.5);
  room.takeLine(
    [
      { x: -900, y: 100 },
      { x: 900, y: 100 },
    ],
    2,
  );
  const [name] = named([street('Mill Street', 0, 100, 400, 100)], room);
  for (const { y } of name!.course) {
    expect(Math.abs(y - 100)).toBeCloseTo(12);
  }
});

test('a name slides clear of a pin, and never round a corner', () => {
  const room = new Room(FRAME, 5.5);
  room.takeBox({ x: 0, y: 60, width: 230, height: 80 });
  const [name] = named(
    [street('Mill Street', 0, 100, 260, 100, 260, 300)],
    room,
  );
  expect(name!.course.map(({ x }) => Math.round(x))).toEqual(
    name!.course.map(() => 260),
  );
});

test('streets that cross are both named, clear of each other', () => {
  const [across, down] = named([
    street('Mill Street', 0, 200, 400, 200),
    street('Dock Road', 200, 0, 200, 400),
  ]);
  expect([across!.text, down!.text]).toEqual(['Mill Street', 'Dock Road']);
  for (const { y } of down!.course)
    expect(Math.abs(y - 200)).toBeGreaterThan(11);
});

test('a street is named once, and not where it is short, unseen or a tunnel', () => {
  const names = named([
    street('Mill Street', 0, 50, 400, 50),
    street('Mill Street', 0, 150, 400, 150),
    street('A very long name for a lane', 0, 200, 60, 200),
    street('Far Road', 0, 500, 400, 500),
    { ...street('Harbor Tunnel', 0, 300, 400, 300), tunnel: true },
  ]);
  expect(names.map(({ text }) => text)).toEqual(['Mill Street']);
});

test('tiles join into one path for each layer, each from its own origin', () => {
  const west = tile({
    ways: [street('', 0, 5, 10, 5), street('', 4, 0, 4, 9)],
  });
  const east = tile({
    origin: at(512, 512),
    ways: [street('', 0, 5, 7, 6)],
    areas: [{ kind: 'water', rings: [[0, 0, 8, 0, 8, 8]] }],
  });
  expect(Object.fromEntries(joinedOutlines([west, east]))).toEqual({
    street: 'M0 0m0 5 10 0m-6 -5 0 9M512 512m0 5 7 1',
    water: 'M512 512m0 0 8 0 0 8',
  });
});
