import { documentSearchText, matchesAll, queryWords } from '@quotation/domain/search';
import fc from 'fast-check';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForFile } from '../../../tests/support/eitherDatabase';
import { PASSWORD, signUpOwner } from '../../../tests/support/server';
import { postCustomer, postQuotation, readAll } from '../../../tests/support/shopSamples';
import { addQuotation } from './quotations';
import { writeInShop } from './shopWrite';
import { sweep } from './sweep';

const NAMES = ['Asha Rao', 'José 5% Stone', 'श्री टाइल्स', 'O\'Neil "Bob" a_b', 'Σίσυφος 😀😀😀', 'Ravi AND NOT*'];
const { url, backend, clock } = await serverForFile();
const onSqlite = backend.kind === 'sqlite';

const search = (user, q, limit = 1000) => user.get(`/quotations?order=newest&limit=${limit}&q=${encodeURIComponent(q)}`);

function addDrafts(owner, count, customers) {
  clock.now += 1000;
  return writeInShop(backend, owner, async (write) => {
    for (let n = 0; n < count; n++)
      await addQuotation(write, { id: randomUUID(), customerId: customers[n % customers.length].id });
  });
}

test('a search finds just what a device would, in texts that are indexed, waiting or changed', async () => {
  const [owner, neighbour] = [await signUpOwner(url), await signUpOwner(url)];
  const customers = await Promise.all(NAMES.map((name, n) => postCustomer(owner, { name, phone: `98450 1234${n}` })));
  await addDrafts(owner, 70, customers);
  await addDrafts(neighbour, 10, [await postCustomer(neighbour)]);
  await addDrafts(owner, 20, customers);
  customers[0] = await owner.patch(`/customers/${customers[0].id}`, { name: 'Meera Iyer' });
  await owner.patch(`/quotations/${(await search(owner, 'QT-0002')).items[0].id}`, { customerId: customers[2].id });

  const texts = (await readAll(owner, 'quotations')).map((draft) => ({
    id: draft.id,
    text: documentSearchText(
      draft,
      customers.find(({ id }) => id === draft.customerId),
    ),
  }));
  const piece = fc
    .tuple(fc.constantFrom(...texts.map(({ text }) => text), ...NAMES), fc.nat(), fc.integer({ min: 1, max: 14 }))
    .map(([[...letters], at, length]) => letters.slice(at % letters.length, (at % letters.length) + length).join(''));
  await fc.assert(
    fc.asyncProperty(piece, async (q) => {
      const expected = texts.filter(({ text }) => matchesAll(text, queryWords(q))).map(({ id }) => id);
      const { items, counts } = await search(owner, q);
      expect([items.map(({ id }) => id).sort(), counts.draft]).toEqual([expected.sort(), expected.length]);
    }),
    { seed: 1, numRuns: 150, examples: [...NAMES, 'meera', 'qt-0002 श्री'].map((q) => [q]) },
  );
});

test('a word that most quotations have is counted in full, and one among them is found', async () => {
  const owner = await signUpOwner(url);
  await addDrafts(owner, 1100, [await postCustomer(owner)]);
  expect((await search(owner, 'asha', 1)).counts.draft).toBe(1100);
  expect((await search(owner, 'asha QT-0123')).items).toMatchObject([{ number: 'QT-0123' }]);
  if (onSqlite) expect(await backend.narrowSearch(owner.shopId, ['qt-0123'])).toBeDefined();
  else expect((await sql`select 1 from pg_indexes where indexname like '%by_text'`.execute(backend.db)).rows).toHaveLength(2);
});

test('searching works on after a neighbour is erased', async () => {
  const [owner, leaver] = [await signUpOwner(url), await signUpOwner(url)];
  const { id } = await postQuotation(owner);
  await addDrafts(leaver, 70, [await postCustomer(leaver)]);
  await leaver.post('/deletion-requests', { id: randomUUID(), password: PASSWORD });
  await sweep(backend);
  expect((await search(owner, 'asha')).items).toMatchObject([{ id }]);
});
