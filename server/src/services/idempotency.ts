import type { Records, Resource } from '@quotation/domain/api';
import { RuleError } from '@quotation/domain/errors';
import { findWriteKey, insertWriteKey } from '../db/writeKeys';
import { replyFromKept, replyToKeep } from './keptReplies';
import { present } from './refusals';
import { saved, type Saved, type ShopWrite } from './shopWrite';

export interface WriteKey {
  key: string;
  /** Of the request's method, path and body. */
  fingerprint: string;
}

/**
 * Does the work, unless this user's key shows that it was done. A replay gets the first reply, not today's record:
 * a device bases its next edit on the reply's `updatedAt`, and a later one would let it overwrite a colleague's edit unseen.
 */
export async function onlyOnce<R extends Resource>(
  write: ShopWrite,
  resource: R,
  writeKey: WriteKey | undefined,
  request: object,
  work: () => Promise<Saved<Records[R]>>,
): Promise<Saved<Records[R]>> {
  if (!writeKey) return work();
  const id = `${write.uid} ${writeKey.key}`;
  const [known] = await findWriteKey(write.tx, { shopId: write.shop.id, id });
  if (known) {
    if (known.fingerprint !== writeKey.fingerprint) {
      throw new RuleError('invalid', { code: 'key_reused', message: 'This Idempotency-Key was used for a different request' });
    }
    if (known.reply) return replyFromKept(known.reply, request);
    return saved({ ...present(await write.find(resource, known.record_id)), updatedAt: new Date(known.stamp).toISOString() });
  }
  const result = await work();
  await insertWriteKey(write.tx, {
    id,
    shop_id: write.shop.id,
    fingerprint: writeKey.fingerprint,
    record_id: result.record.id,
    stamp: Date.parse(result.record.updatedAt),
    // A member's address must go when they ask, so no copy of it is kept here.
    reply: resource === 'members' ? null : replyToKeep(result),
  });
  return result;
}
