import { otherTabs } from '@/platform/tabs';
import type { OtherTabs } from '@/platform/tabs.types';
import { warnBeforeUnload } from '@/platform/unload';
import { problemOf } from '@/services/problemOf';
import type { PrivateNotes } from '@/services/sync/types';
import { holdsWork, type WorkingCopy } from './workingCopy';

const FORMAT_VERSION = 1;
const AREA = 'editor/';
const COPY = `${AREA}copy/`;
const CURRENT = `${AREA}current`;
const TOPIC = 'working-copies';

/** Null for what a later release wrote or what is damaged. Both are left on the device. */
function parsed(text: string): WorkingCopy | null {
  try {
    const { version, copy } = JSON.parse(text) as { version: number; copy: WorkingCopy };
    return version === FORMAT_VERSION ? copy : null;
  } catch {
    return null;
  }
}

/** One user's quotations in the making. A change shows at once, and is then written to the device and told to other tabs. */
export class WorkingCopies {
  /** The copy that was last open. */
  currentId: string | null = null;
  /** Set while the device's storage is failing. */
  problem: string | null = null;

  private readonly copies = new Map<string, WorkingCopy>();
  /** What the device holds, by key. */
  private stored = new Map<string, string>();
  private readonly unwritten = new Set<string>();
  private readonly listeners = new Set<() => void>();
  private listed: readonly WorkingCopy[] = [];
  /** Reads and writes take turns, so that a read never brings back what a write replaced. */
  private turn: Promise<void> = Promise.resolve();
  private hasRead = false;
  private stopWarning: (() => void) | undefined;

  constructor(
    private readonly notes: PrivateNotes,
    private readonly tabs: OtherTabs | null,
  ) {
    void this.inTurn(() => this.read());
    tabs?.listen(TOPIC, () => void this.inTurn(() => this.read()));
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Those that hold work, newest first. */
  readonly unsaved = (): readonly WorkingCopy[] => this.listed;

  /** Rejects if the device cannot be read, since opening a draft anew would then replace its unsaved changes. */
  async load(): Promise<void> {
    if (!this.hasRead) await this.turn;
    if (!this.hasRead) await this.read();
  }

  get(id: string): WorkingCopy | undefined {
    return this.copies.get(id);
  }

  /** Whether a restart would bring the copy back. */
  isKept(id: string): boolean {
    return this.problem === null && this.stored.has(COPY + id);
  }

  put(copy: WorkingCopy): void {
    this.copies.set(copy.id, copy);
    void this.changed(COPY + copy.id);
  }

  open(copy: WorkingCopy): void {
    this.currentId = copy.id;
    this.unwritten.add(CURRENT);
    this.put(copy);
  }

  drop(id: string): Promise<void> {
    this.copies.delete(id);
    if (this.currentId === id) this.currentId = null;
    return this.changed(CURRENT, COPY + id);
  }

  /** Writes whatever the device does not have yet. Never rejects: `problem` says how it went. */
  flush(): Promise<void> {
    return this.inTurn(() => this.write());
  }

  private changed(...keys: string[]): Promise<void> {
    keys.forEach((key) => this.unwritten.add(key));
    this.tell();
    if (keys.some((key) => this.stored.has(key)) || this.listed.length > 0) this.stopWarning ??= warnBeforeUnload();
    return this.flush();
  }

  private tell(): void {
    const next = [...this.copies.values()].filter(holdsWork).sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
    if (next.length !== this.listed.length || next.some((copy, index) => copy !== this.listed[index])) this.listed = next;
    this.listeners.forEach((listener) => listener());
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    return (this.turn = this.turn.then(work).catch((error: unknown) => this.report(problemOf(error).message)));
  }

  private report(problem: string | null): void {
    if (problem === this.problem) return;
    this.problem = problem;
    this.tell();
  }

  private textFor(key: string): string | undefined {
    if (key === CURRENT) return this.currentId ?? undefined;
    const copy = this.copies.get(key.slice(COPY.length));
    return copy && holdsWork(copy) ? JSON.stringify({ version: FORMAT_VERSION, copy }) : undefined;
  }

  private async write(): Promise<void> {
    for (const key of this.unwritten) {
      this.unwritten.delete(key);
      const text = this.textFor(key);
      if (text === this.stored.get(key)) continue;
      await (text === undefined ? this.notes.remove(key) : this.notes.set(key, text)).catch((error: unknown) => {
        this.unwritten.add(key);
        throw error;
      });
      const isFirst = !this.stored.has(key);
      if (text === undefined) this.stored.delete(key);
      else this.stored.set(key, text);
      if (isFirst) this.tell();
      this.tabs?.announce(TOPIC);
    }
    this.stopWarning?.();
    this.stopWarning = undefined;
    this.report(null);
  }

  private async read(): Promise<void> {
    const before = this.stored;
    this.stored = new Map(await this.notes.entries(AREA));
    this.hasRead = true;
    for (const key of new Set([...before.keys(), ...this.stored.keys()])) {
      const text = this.stored.get(key);
      if (text === before.get(key) || this.unwritten.has(key)) continue;
      const copy = key !== CURRENT && text !== undefined && parsed(text);
      if (key === CURRENT) this.currentId = text ?? null;
      else if (copy) this.copies.set(copy.id, copy);
      else this.copies.delete(key.slice(COPY.length));
    }
    this.tell();
  }
}

const opened = new WeakMap<PrivateNotes, WorkingCopies>();

export function workingCopiesOf(notes: PrivateNotes): WorkingCopies {
  const copies = opened.get(notes) ?? new WorkingCopies(notes, otherTabs);
  opened.set(notes, copies);
  return copies;
}
