import type { Change, Ledger } from './Ledger';

/** One area of the ledger as a map by name. `put` and `drop` only describe a change, for the caller to commit. */
export class Shelf<T extends object> {
  private readonly items = new Map<string, T>();
  private listed: [name: string, item: T][] | undefined;

  constructor(
    ledger: Ledger,
    private readonly area: string,
  ) {
    ledger.follow<T>(area, (name, item) => {
      if (item) this.items.set(name, item);
      else this.items.delete(name);
      this.listed = undefined;
    });
  }

  get(name: string): T | undefined {
    return this.items.get(name);
  }

  /** The array keeps its identity until the shelf changes. */
  all(): readonly (readonly [name: string, item: T])[] {
    return (this.listed ??= [...this.items]);
  }

  put(name: string, item: T): Change {
    return [this.area + name, item];
  }

  drop(name: string): Change {
    return [this.area + name, null];
  }
}
