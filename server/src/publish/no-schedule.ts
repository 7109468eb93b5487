export function noScheduleIn(dir: string): Error {
  return new Error(`${dir} holds no schedule. Make one with "build --out".`);
}
