import type { Pixel } from '@offline-transit/timetable/drawing';
import { memoize } from 'es-toolkit';
import { curveBetween } from './curves';
import type { Offset } from './shifts';
import type { Pass, Stretch } from './stretches';

export interface Tracing {
  middleOf(pass: Pass): Pixel[];
  offsetOf(pass: Pass): number;
  /** False where the colour lies beneath another, and so need not be drawn. */
  shows(pass: Pass): boolean;
  sharpestTurn: number;
}

/** One colour's runs as paths that cover each stretch and each turn once. */
export function traced(
  runs: Pass[][],
  { middleOf, offsetOf, shows, sharpestTurn }: Tracing,
): Offset[][] {
  const paths: Offset[][] = [];
  const drawn = new Set<Stretch>();
  const onward = memoize<(pass: Pass) => Set<Pass>>(() => new Set());
  const inLane = (pass: Pass, points: Pixel[]): Offset[] =>
    points.map(({ x, y }) => ({ x, y, offset: offsetOf(pass) }));

  function turn(from: Pass, to: Pass): Offset[] {
    const [before, after] = [middleOf(from).slice(-2), middleOf(to)];
    const [start, end] = [offsetOf(from), offsetOf(to)];
    const curve = curveBetween(before, after, sharpestTurn);
    return [before[1]!, ...curve, after[0]!].map(({ x, y }, index) => {
      const share = index / (curve.length + 1);
      return { x, y, offset: start + (end - start) * share };
    });
  }

  /** Goes on from the last path where that ends at this one's start. */
  function draw(points: Offset[]): void {
    const [last, { x, y }] = [paths.at(-1)?.at(-1), points[0]!];
    if (last?.x !== x || last.y !== y) paths.push(points);
    else for (const point of points.slice(1)) paths.at(-1)!.push(point);
  }

  const through = runs.flatMap((run) =>
    run.slice(1).flatMap((to, index) => [run[index]!, to.reverse]),
  );
  const ended = new Set(through);
  /** The last bit to the junction, where the colour goes no further. */
  function stub(pass: Pass): Offset[] | undefined {
    if (ended.has(pass) || !shows(pass)) return undefined;
    ended.add(pass);
    return inLane(pass, [middleOf(pass).at(-1)!, pass.knots.at(-1)!]);
  }

  for (const run of runs) {
    const head = stub(run[0]!.reverse);
    if (head) draw(inLane(run[0]!, head.reverse()));
    run.forEach((pass, index) => {
      const from = run[index - 1];
      if (from && (shows(from) || shows(pass)) && !onward(from).has(pass)) {
        onward(from).add(pass);
        onward(pass.reverse).add(from.reverse);
        draw(turn(from, pass));
      }
      if (shows(pass) && !drawn.has(pass.stretch))
        draw(inLane(pass, middleOf(pass)));
      drawn.add(pass.stretch);
    });
    const tail = stub(run.at(-1)!);
    if (tail) draw(tail);
  }
  return paths;
}
