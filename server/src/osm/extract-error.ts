/** An OpenStreetMap extract that cannot be used. The message says why. */
export class ExtractError extends Error {
  override readonly name = 'ExtractError';

  /** @param reason Goes on from the extract's name: "is empty." */
  constructor(extract: string, reason: string) {
    super(`The street extract ${extract} ${reason}`);
  }
}
