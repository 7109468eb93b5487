/** Tens of millions of ids, which is more than a `Set` takes. */
export class IdSet {
  private ids = new Float64Array(1024);
  private count = 0;

  get size(): number {
    return this.count;
  }

  add(id: number): void {
    if (this.count === this.ids.length) {
      const grown = new Float64Array(2 * this.count);
      grown.set(this.ids);
      this.ids = grown;
    }
    this.ids[this.count++] = id;
  }

  /** Comes after the last `add` and before the first `indexOf`. */
  seal(): void {
    this.ids = this.ids
      .subarray(0, this.count)
      .sort()
      .filter((id, at, all) => id !== all[at - 1]);
    this.count = this.ids.length;
  }

  /** An id's rank, or -1. */
  indexOf(id: number): number {
    let [low, high] = [0, this.count];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.ids[middle]! < id) low = middle + 1;
      else high = middle;
    }
    return this.ids[low] === id ? low : -1;
  }
}
