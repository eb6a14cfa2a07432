import type { Line, Point } from '../geometry.ts';

const UNITS_PER_DEGREE = 1e7;

/** The positions of millions of nodes, in 16 bytes each. A Map would take five times that. */
export class Nodes {
  #ids = new Float64Array(1024);
  #positions = new Int32Array(2048);
  #isSorted = true;
  size = 0;

  add(id: number, lon: number, lat: number): void {
    if (this.size === this.#ids.length) this.#rearrange(this.size * 2);
    if (id < (this.#ids[this.size - 1] ?? id)) this.#isSorted = false;
    this.#ids[this.size] = id;
    this.#positions[2 * this.size] = Math.round(lon * UNITS_PER_DEGREE);
    this.#positions[2 * this.size++ + 1] = Math.round(lat * UNITS_PER_DEGREE);
  }

  has(id: number): boolean {
    return this.#find(id) >= 0;
  }

  /** The stretches of a way whose nodes are known. An extract may lack those beyond its edge. */
  stretchesOf(refs: number[]): Line[] {
    const stretches: Line[] = [[]];
    for (const id of refs) {
      const index = this.#find(id);
      if (index < 0) stretches.push([]);
      else stretches.at(-1)?.push(this.#pointAt(index));
    }
    return stretches.filter((stretch) => stretch.length > 0);
  }

  #pointAt(index: number): Point {
    return [
      (this.#positions[2 * index] ?? 0) / UNITS_PER_DEGREE,
      (this.#positions[2 * index + 1] ?? 0) / UNITS_PER_DEGREE,
    ];
  }

  #rearrange(capacity: number, order?: Uint32Array): void {
    const [ids, positions] = [new Float64Array(capacity), new Int32Array(2 * capacity)];
    for (let to = 0; to < this.size; to++) {
      const from = order?.[to] ?? to;
      ids[to] = this.#ids[from] ?? 0;
      positions[2 * to] = this.#positions[2 * from] ?? 0;
      positions[2 * to + 1] = this.#positions[2 * from + 1] ?? 0;
    }
    [this.#ids, this.#positions] = [ids, positions];
  }

  #find(id: number): number {
    if (!this.#isSorted) {
      const order = new Uint32Array(this.size).map((_, index) => index);
      this.#rearrange(
        this.#ids.length,
        order.sort((a, b) => (this.#ids[a] ?? 0) - (this.#ids[b] ?? 0)),
      );
      this.#isSorted = true;
    }
    for (let [low, high] = [0, this.size - 1]; low <= high; ) {
      const middle = (low + high) >>> 1;
      const found = this.#ids[middle] ?? 0;
      if (found === id) return middle;
      if (found < id) low = middle + 1;
      else high = middle - 1;
    }
    return -1;
  }
}
