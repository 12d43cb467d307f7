import type { AxiosResponse } from 'axios';
import type { Request } from '../support/TestDevice';
import type { Dice } from './Dice';
import type { SimServer } from './SimServer';

function refusal(config: Request, status: number): AxiosResponse {
  const data = JSON.stringify({ code: 'busy', message: 'Try again shortly' });
  return { status, statusText: '', headers: { 'content-type': 'application/json' }, data, config };
}

/** Drops, delays and repeats what passes through it. */
export class SimNetwork {
  /** The share of calls that meet a fault, in percent. */
  badness: number;
  private readonly held: (() => void)[] = [];
  /** These arrive only when the link heals. */
  private readonly stragglers: (() => void)[] = [];

  constructor(
    private readonly server: SimServer,
    private readonly dice: Dice,
    private readonly tamper: (request: Request) => void,
  ) {
    this.badness = dice.pick([5, 20, 40]) ?? 0;
  }

  async carry(request: Request): Promise<AxiosResponse> {
    this.tamper(request);
    const deliver = (): Promise<AxiosResponse> => this.server.answer(request);
    if (!this.dice.chance(this.badness)) return deliver();
    const faults = [
      () => Promise.reject(new Error('The request was dropped')),
      () => deliver().then(() => Promise.reject(new Error('The reply was lost'))),
      () => this.hold().then(deliver),
      () => deliver().then((response) => this.hold().then(() => response)),
      // The first copy of a repeated request can arrive long after the second.
      () => (void this.hold(this.dice.chance(50) ? this.stragglers : this.held).then(deliver), deliver()),
      () => (void this.hold().then(deliver), Promise.reject(Object.assign(new Error('Timed out'), { code: 'ETIMEDOUT' }))),
      async () => refusal(request, this.dice.pick([429, 500, 503]) ?? 500),
    ];
    return (this.dice.pick(faults) ?? deliver)();
  }

  releaseOne(): void {
    if (this.held.length > 0) this.held.splice(this.dice.below(this.held.length), 1)[0]?.();
  }

  async heal(): Promise<void> {
    this.badness = 0;
    await this.server.quiet();
    this.held.push(...this.stragglers);
    while (this.held.length > 0) {
      this.releaseOne();
      await this.server.quiet();
    }
  }

  private hold(among: (() => void)[] = this.held): Promise<void> {
    return new Promise((release) => among.push(release));
  }
}
