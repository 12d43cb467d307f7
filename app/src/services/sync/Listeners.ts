/** While a queue replays or a catalogue arrives, the screens redraw no more often than this. */
const QUIET_MS = 100;

export class Listeners {
  /** Rises with every change, at once. */
  version = 0;
  private told = 0;
  private resting = false;
  private readonly all = new Set<() => void>();
  private readonly eager = new Set<() => void>();

  /** Hears every change as it happens. */
  addEager(listener: () => void): () => void {
    this.eager.add(listener);
    return () => this.eager.delete(listener);
  }

  add(listener: () => void): () => void {
    this.all.add(listener);
    return () => this.all.delete(listener);
  }

  /** The first change after a quiet spell is told at once, and a burst after it in one go. */
  readonly changed = (): void => {
    this.version++;
    for (const listener of [...this.eager]) listener();
    if (!this.resting) this.tellAndRest();
  };

  tellNow(): void {
    if (this.told === this.version) return;
    this.told = this.version;
    for (const listener of [...this.all]) listener();
  }

  private tellAndRest(): void {
    this.resting = this.all.size > 0 && this.told !== this.version;
    if (!this.resting) return;
    setTimeout(() => this.tellAndRest(), QUIET_MS);
    this.tellNow();
  }
}
