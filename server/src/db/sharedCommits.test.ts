import { expect, test } from 'vitest';
import { serverForFile } from '../../../tests/support/eitherDatabase';
import { sharedCommits } from './sharedCommits';

const { db } = (await serverForFile()).backend;
const commit = sharedCommits(db);

function insert(id, account_id, afterwards = (transaction) => transaction) {
  return commit('key', async (transaction) => {
    await transaction
      .insertInto('sessions')
      .values({ id, account_id, used_at: Date.now() * 2 })
      .execute();
    return afterwards(transaction);
  });
}

test('work that arrives together shares a transaction', async () => {
  const [first, second] = await Promise.all([insert('a', 'shared'), insert('b', 'shared')]);
  expect(first).toBe(second);
});

test('a refusal undoes its own work and no other', async () => {
  const outcomes = await Promise.allSettled([
    insert('c', 'mixed'),
    insert('d', 'mixed', () => Promise.reject(new Error('refused'))),
    insert('e', 'mixed'),
  ]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await db.selectFrom('sessions').select('id').where('account_id', '=', 'mixed').orderBy('id').execute()).toEqual([
    { id: 'c' },
    { id: 'e' },
  ]);
});
