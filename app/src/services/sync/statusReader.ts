import { holdsContent } from './queuedWrite';
import type { Replica } from './replica';
import { RESOURCES, sameValue } from './resources';
import type { PhotoLibrary, SyncStatus, UnsentRecord } from './types';
import { stateOfWrites } from './writeStates';

/** Reads again only when `version` has changed. */
function remembered<T>(version: () => unknown, read: () => T): () => T {
  let last: { version: unknown; value: T } | undefined;
  return () => {
    if (!last || last.version !== version()) last = { version: version(), value: read() };
    return last.value;
  };
}

export function unsentReader({ queue }: Replica): () => readonly UnsentRecord[] {
  return remembered(
    () => RESOURCES.reduce((sum, resource) => sum + queue.version(resource), 0),
    () =>
      queue
        .all()
        .filter((write) => queue.of(write.resource, write.id)[0] === write)
        .map(({ resource, id, kind, savedAt }) => ({
          resource,
          id,
          savedAt,
          isNew: kind === 'create',
          state: stateOfWrites(queue.of(resource, id)),
          copyable: queue.stuck(resource, id).some(holdsContent),
        })),
  );
}

interface Sources {
  /** Rises with every change to anything. */
  version(): number;
  unsent(): readonly UnsentRecord[];
  photos: PhotoLibrary;
  link(): Pick<SyncStatus, 'offline' | 'syncProblem'>;
}

export function statusReader({ cursors, cache, ledger, notices }: Replica, sources: Sources): () => SyncStatus {
  let last: SyncStatus | undefined;
  return remembered(sources.version, () => {
    const all = [...sources.unsent(), ...sources.photos.unsent()];
    const failed = all.filter(({ state }) => state.state === 'failed').length;
    const ready = RESOURCES.every((resource) => cursors.get(resource)?.ready);
    const status: SyncStatus = {
      ...sources.link(),
      waiting: all.length - failed,
      failed,
      firstSync: ready ? null : { done: RESOURCES.reduce((sum, resource) => sum + cache.rows(resource).size, 0) },
      holdsAllHistory: (['quotations', 'purchase-orders'] as const).every((resource) => {
        const cursor = cursors.get(resource);
        return cursor?.ready && !cursor.partial;
      }),
      storageProblem: ledger.problem?.message ?? null,
      notices: notices.all().map(([, notice]) => notice),
    };
    return (last = last && sameValue(last, status) ? last : status);
  });
}
