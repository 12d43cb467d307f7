import pLimit from 'p-limit';
import type { StoredChange } from '@/platform/storage.types';
import { AREAS, type Device } from './device';
import { asStorageError, StorageError } from './StorageError';

/** Null removes the key. */
export type Change = readonly [key: string, value: object | null];
/** Changes in one step may be cut short in any order. A later step is stored only after all of the one before. */
export type Step = readonly Change[];
/** Gets a key without its area. */
type Follower<T> = (name: string, value: T | null) => void;

/** Tells each tab which keys the others changed. */
interface Journal {
  revision: number;
  /** Of the last few revisions, oldest first. */
  changed: string[][];
}

const JOURNAL = 'journal';
const JOURNAL_LENGTH = 20;

function isUsersWork(key: string): boolean {
  return key.startsWith(AREAS.writes) || key.startsWith(AREAS.uploads);
}

/**
 * One scope of the device's storage, and its mirror in memory. Memory changes only by following what is on disk, whether this
 * tab wrote it, another tab did, or a write failed halfway.
 */
export class Ledger {
  problem: StorageError | null = null;
  private readonly followers: [area: string, follower: Follower<never>][] = [];
  private readonly inTurn = pLimit(1);
  private readonly mirrored = new Set<string>();
  /** Keys whose mirror may differ from the disk. */
  private doubted: Set<string> | 'all' = 'all';
  private journal: Journal = { revision: 0, changed: [] };
  private closed = false;

  constructor(
    private readonly device: Device,
    private readonly scope: string,
    private readonly onChange: () => void,
  ) {}

  follow<T>(area: string, follower: Follower<T>): void {
    this.followers.push([area, follower]);
  }

  /** Runs `work` on an up-to-date mirror, with no other writer in any tab. Never wait for the network inside it. */
  transact<T>(work: () => T | Promise<T>): Promise<T> {
    const run = async (): Promise<T> => {
      if (this.closed) throw new Error('You are signed out');
      await this.catchUp();
      return work();
    };
    return this.inTurn(() => this.device.tabs?.exclusive(`${this.scope}storage`, run) ?? run());
  }

  /** Takes in what other tabs wrote. */
  sync(): Promise<void> {
    return this.transact(() => undefined);
  }

  async read<T>(key: string): Promise<T | undefined> {
    const [text] = await this.device.storage.read([this.scope + key]).catch(asStorageError);
    return text ? JSON.parse(text) : undefined;
  }

  async keys(area: string): Promise<string[]> {
    const keys = await this.device.storage.keys(this.scope + area).catch(asStorageError);
    return keys.map((key) => key.slice(this.scope.length));
  }

  /** Only inside `transact`. */
  async commit(steps: readonly Step[]): Promise<void> {
    const filled = steps.filter((step) => step.length > 0);
    if (filled.length === 0) return;
    const live = filled.flat().filter(([key]) => key.startsWith(AREAS.live));
    const liveKeys = live.map(([key]) => key);
    const journal = { revision: this.journal.revision + 1, changed: [...this.journal.changed, liveKeys].slice(-JOURNAL_LENGTH) };
    const all: readonly Step[] = this.device.tabs ? [[[JOURNAL, journal]], ...filled] : filled;
    try {
      await this.device.storage.write(
        all.map((step) => step.map(([key, value]): StoredChange => [this.scope + key, value && JSON.stringify(value)])),
        { replaceable: !live.some(([key, value]) => value && isUsersWork(key)) },
      );
      this.journal = journal;
      this.problem = null;
      for (const [key, value] of live) this.mirror(key, value);
    } catch (cause) {
      this.problem = new StorageError(cause);
      this.doubt(liveKeys);
      // If this read fails too, the keys stay doubted and the next transaction tries again.
      await this.catchUp().catch(() => undefined);
      throw this.problem;
    } finally {
      this.device.tabs?.announce(this.scope);
      this.onChange();
    }
  }

  /** Lets `lastWork` finish after all earlier work, and refuses any later. */
  close(lastWork?: () => Promise<void>): Promise<void> {
    const done = lastWork ? this.transact(lastWork) : undefined;
    const closing = this.inTurn(() => {
      this.closed = true;
    });
    return Promise.all([done, closing]).then(() => undefined);
  }

  private doubt(keys: readonly string[]): void {
    if (this.doubted !== 'all') for (const key of keys) this.doubted.add(key);
  }

  private async catchUp(): Promise<void> {
    if (this.device.tabs) {
      const journal = (await this.read<Journal>(JOURNAL)) ?? { revision: 0, changed: [] };
      const missed = journal.revision - this.journal.revision;
      if (missed < 0 || missed > journal.changed.length) this.doubted = 'all';
      else if (missed > 0) this.doubt(journal.changed.slice(-missed).flat());
      this.journal = journal;
    }
    if (this.doubted !== 'all' && this.doubted.size === 0) return;
    const keys = [...(this.doubted === 'all' ? this.mirrored : this.doubted)];
    const texts = await this.readTexts(keys).catch(asStorageError);
    for (const key of keys) if (!texts.get(this.scope + key)) this.mirror(key, null);
    for (const [key, text] of texts) if (text) this.mirror(key.slice(this.scope.length), JSON.parse(text));
    this.doubted = new Set();
    this.onChange();
  }

  private async readTexts(keys: readonly string[]): Promise<Map<string, string | null | undefined>> {
    if (this.doubted === 'all') return new Map(await this.device.storage.entries(this.scope + AREAS.live));
    const scoped = keys.map((key) => this.scope + key);
    const texts = await this.device.storage.read(scoped);
    return new Map(scoped.map((key, index) => [key, texts[index]]));
  }

  private mirror(key: string, value: object | null): void {
    if (value) this.mirrored.add(key);
    else this.mirrored.delete(key);
    for (const [area, follower] of this.followers) if (key.startsWith(area)) follower(key.slice(area.length), value as never);
  }
}
