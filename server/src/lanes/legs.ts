import { apart, type Pixel } from '@offline-transit/timetable/drawing';
import { between, headingOf, turnOf } from './vectors';

/** A path that turns no more than this cannot run back beside itself. */
const WIDEST_TURN = (140 * Math.PI) / 180;

export interface Sample extends Pixel {
  heading: Pixel;
}

/** The path's corners, with points between them at most `step` apart. */
export function samplesOf(path: readonly Pixel[], step: number): Sample[] {
  const samples: Sample[] = [];
  path.forEach((to, index) => {
    const from = path[index - 1] ?? to;
    const count = Math.ceil(apart(from, to) / step);
    const heading = headingOf(from, to);
    for (let n = samples.length > 0 ? 1 : 0; count > 0 && n <= count; n++) {
      const { x, y } = between(from, to, n / count);
      samples.push({ x, y, heading });
    }
  });
  // A path of no length is still at a place.
  if (samples[0] || !path[0]) return samples;
  return [{ ...path[0], heading: headingOf(path[0], path[0]) }];
}

/** Cut wherever the path doubles back, so that its way back can find its way out. */
export function legsOf(samples: readonly Sample[]): Sample[][] {
  const legs: Sample[][] = [[]];
  let [turned, least, most] = [0, 0, 0];
  samples.forEach((sample, index) => {
    const before = samples[index - 1] ?? sample;
    if (before.heading !== sample.heading) {
      turned += turnOf(before.heading, sample.heading);
      [least, most] = [Math.min(least, turned), Math.max(most, turned)];
    }
    if (most - least > WIDEST_TURN) {
      legs.push([]);
      [turned, least, most] = [0, 0, 0];
    }
    legs.at(-1)!.push(sample);
  });
  return legs;
}
