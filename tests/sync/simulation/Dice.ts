import { createHash } from 'node:crypto';

/** All the chance in one run, drawn from its seed. */
export class Dice {
  private draws = 0;

  constructor(private readonly seed: number) {}

  private bytes(): Buffer {
    return createHash('md5').update(`${this.seed} ${this.draws++}`).digest();
  }

  below(limit: number): number {
    return this.bytes().readUInt32BE() % limit;
  }

  chance(percent: number): boolean {
    return this.below(100) < percent;
  }

  pick<T>(items: readonly T[]): T | undefined {
    return items.length > 0 ? items[this.below(items.length)] : undefined;
  }

  readonly id = (): string =>
    this.bytes()
      .toString('hex')
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
