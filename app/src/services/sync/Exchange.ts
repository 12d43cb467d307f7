import type { Resource } from '@quotation/domain/api';
import pLimit from 'p-limit';
import type { RecordsApi } from '@/services/api/records';
import { problemOf } from '@/services/problemOf';
import { coalesced } from './coalesced';
import { PageReader, ServerRestored } from './cursor';
import { scopeOf } from './device';
import { pullResource } from './pull';
import type { Replica } from './replica';
import { perResource, RESOURCES } from './resources';
import { recoverFromRestore } from './restore';
import { QueueSender } from './send';
import { trimToWindow } from './window';

/** Waits for all of them, and then rejects if any did. A restore outranks other failures. */
async function allOf(tasks: Promise<void>[]): Promise<void> {
  const errors = (await Promise.allSettled(tasks)).flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  if (errors.length > 0) throw errors.find((error) => error instanceof ServerRestored) ?? errors[0];
}

/** Moves records between the device and the server when asked to. Each method says whether it finished, and never rejects. */
export class Exchange {
  /** The last failure since everything was last in sync. */
  problem: string | null = null;
  /** Quotations and orders that were opened, which are held until the app closes however old they are. */
  readonly opened = new Set<string>();
  private readonly inTurn = pLimit(1);
  private readonly pulls: Record<Resource, () => Promise<void>>;
  private readonly sendQueue: () => Promise<void>;
  private readonly recover: () => Promise<void>;

  constructor(
    private readonly replica: Replica,
    api: RecordsApi,
    private readonly onChange: () => void,
  ) {
    const pages = new PageReader(api);
    this.pulls = perResource((resource) => coalesced(() => pullResource(replica, pages, resource)));
    const sender = new QueueSender(replica, api, this.pulls.shops);
    this.sendQueue = coalesced(() => this.asOnlySender(() => sender.sendAll()));
    this.recover = coalesced(() => this.asOnlySender(() => recoverFromRestore(replica, api, pages)));
  }

  send(): Promise<boolean> {
    return this.attempt(this.sendQueue);
  }

  pull(resource: Resource): Promise<boolean> {
    return this.attempt(this.pulls[resource]);
  }

  /** The shop comes first: its reply tells of a restore before any write is sent to a server that lacks its record. */
  readonly syncAll: () => Promise<boolean> = coalesced(() =>
    this.attempt(async () => {
      await this.pulls.shops();
      await allOf([this.sendQueue(), ...RESOURCES.filter((name) => name !== 'shops').map((name) => this.pulls[name]())]);
      await trimToWindow(this.replica, this.opened);
      this.problem = null;
    }),
  );

  private async attempt(work: () => Promise<void>): Promise<boolean> {
    try {
      await work().catch(async (error) => {
        if (!(error instanceof ServerRestored)) throw error;
        await this.recover();
        await this.sendQueue();
        await work();
      });
      return true;
    } catch (error) {
      this.problem = problemOf(error).message;
      return false;
    } finally {
      this.onChange();
    }
  }

  private asOnlySender(work: () => Promise<void>): Promise<void> {
    const { device, owner } = this.replica;
    return this.inTurn(() => device.tabs?.exclusive(`${scopeOf(owner)}sender`, work) ?? work());
  }
}
