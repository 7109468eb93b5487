import { createCanvas } from '@napi-rs/canvas';
import type { SystemMap } from '../../src/maps/system-map';

/** What a map asks a canvas to draw. */
export function drawn(map: SystemMap) {
  const texts: string[] = [];
  const values: unknown[] = [];
  const pen = new Proxy(createCanvas(1, 1).getContext('2d'), {
    get:
      (target, name) =>
      (...args: unknown[]) => {
        if (name === 'fillText') texts.push(args[0] as string);
        values.push(...args);
        return target[name](...args);
      },
    set: (target, name, value) =>
      values.push(value) > 0 && Reflect.set(target, name, value),
  });
  map.draw(pen);
  return { texts, values };
}
