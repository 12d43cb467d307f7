import { DAY_MS } from '@quotation/domain/calendar';
import { dropExpiredLinks } from '../db/links';
import { dropSessionsUnusedSince } from '../db/sessions';
import { eraseShopRows, markDeletion, membersOfErasedAccounts, unscrubbedDeletions } from '../db/erasure';
import { dropRepliesBefore } from '../db/writeKeys';
import type { Backend } from './backend';
import { blankMember } from './deletion';
import { SESSION_IDLE_MS } from './sessions';
import { writeInShop } from './shopWrite';

const REPLY_LIFE_MS = 30 * DAY_MS;

async function finishDeletions(backend: Backend): Promise<void> {
  const { db, photos } = backend;
  const requests = await unscrubbedDeletions(db);
  if (requests.length === 0) return;
  for (const { id, shop_id: shopId, status } of requests) {
    if (status === 'done' || !shopId) continue;
    await photos.eraseShop(shopId);
    await db.transaction().execute(async (tx) => {
      await eraseShopRows(tx, shopId);
      await markDeletion(tx, id, { status: 'done' });
    });
  }
  // Shops that the erased people once worked in.
  for (const member of await membersOfErasedAccounts(db))
    await writeInShop(backend, member, (write) => blankMember(write, member.uid));
  await backend.scrub();
  for (const { id } of requests) await markDeletion(db, id, { scrubbed: 1 });
}

/** Erases what was asked to be, and what has expired. Cut short, it finishes the next time. */
export function sweep(backend: Backend): Promise<void> {
  return backend.turns.acquire('sweep', async () => {
    const now = backend.now();
    await dropExpiredLinks(backend.db, now);
    backend.announcements.emit('signedOut', await dropSessionsUnusedSince(backend.db, now - SESSION_IDLE_MS));
    await dropRepliesBefore(backend.db, now - REPLY_LIFE_MS);
    await finishDeletions(backend);
  });
}
