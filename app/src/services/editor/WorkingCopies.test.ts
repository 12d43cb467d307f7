import { expect, test } from 'vitest';
import { add, after, type } from '@/hooks/editor/testing/samples';
import { StorageError } from '@/services/sync/StorageError';
import { WorkingCopies } from './WorkingCopies';

/** One device's storage, and tabs that hear one another. */
function device() {
  const disk = new Map<string, string>();
  const hearers = new Set<() => void>();
  const state = { full: false, writes: 0 };
  const notes = {
    entries: async (prefix: string) => [...disk].filter(([key]) => key.startsWith(prefix)),
    remove: async (key: string) => void disk.delete(key),
    async set(key: string, text: string) {
      if (state.full) throw new StorageError(new Error('The disk is full'));
      state.writes += 1;
      disk.set(key, text);
    },
  };
  async function openTab(): Promise<WorkingCopies> {
    let own: (() => void) | undefined;
    const copies = new WorkingCopies(notes, {
      exclusive: (_name, work) => work(),
      announce: () => hearers.forEach((hear) => hear !== own && hear()),
      listen: (_topic, hear) => (hearers.add((own = hear)), () => undefined),
    });
    await copies.load();
    return copies;
  }
  return { disk, state, openTab };
}

const halfTyped = () => after([add('a'), type('a', { amount: '1,25,0', lineDiscountPct: '5.' })]);

test('half-typed text and the current quotation survive a restart', async () => {
  const { openTab } = device();
  const [before, copy] = [await openTab(), halfTyped()];
  before.open(copy);
  await before.flush();
  const restarted = await openTab();
  expect([restarted.currentId, restarted.unsaved()]).toEqual([copy.id, [copy]]);
});

test('an untouched or emptied copy is neither listed nor stored, and a dropped one leaves nothing', async () => {
  const { openTab, disk } = device();
  const [copies, emptied, dropped] = [await openTab(), halfTyped(), halfTyped()];
  [after([]), emptied, dropped].forEach((copy) => copies.open(copy));
  await copies.flush();
  copies.put(after([{ type: 'removeLine', id: 'a' }], emptied));
  await copies.drop(dropped.id);
  expect([copies.unsaved(), copies.currentId, disk.size]).toEqual([[], null, 0]);
});

test('a copy counts as kept only once the device has it, and not while a write is failing', async () => {
  const { openTab, state } = device();
  const [copies, copy] = [await openTab(), halfTyped()];
  let shown: boolean | undefined;
  copies.subscribe(() => (shown = copies.isKept(copy.id)));
  copies.open(copy);
  expect(shown).toBe(false);
  await copies.flush();
  expect(shown).toBe(true);

  state.full = true;
  copies.put(after([type('a', { amount: '12' })], copy));
  await copies.flush();
  expect(shown).toBe(false);
  state.full = false;
  await copies.flush();
  expect(shown).toBe(true);
});

test('a burst of keystrokes is stored as its last state', async () => {
  const { openTab, state } = device();
  const [copies, copy] = [await openTab(), halfTyped()];
  for (const amount of ['1', '12', '123']) copies.put(after([type('a', { amount })], copy));
  await copies.flush();
  expect([(await openTab()).get(copy.id)?.lines[0]?.amount, state.writes]).toEqual(['123', 1]);
});

test("two tabs keep each other's copies, and follow each other in a shared one", async () => {
  const { openTab } = device();
  const [left, right, shared, own] = [await openTab(), await openTab(), halfTyped(), halfTyped()];
  const settle = async () => void [await left.flush(), await right.flush(), await left.flush()];
  left.put(shared);
  right.put(own);
  await settle();
  right.put(after([add('b')], right.get(shared.id)));
  await settle();
  expect([left.get(shared.id)?.lines.length, left.get(own.id)]).toEqual([2, own]);
  await left.drop(shared.id);
  await settle();
  expect(right.unsaved()).toEqual([own]);
});

test('a failed write is reported, and made once there is room', async () => {
  const { openTab, state } = device();
  const [copies, copy] = [await openTab(), halfTyped()];
  state.full = true;
  copies.put(copy);
  await copies.flush();
  expect([copies.problem, copies.unsaved()]).toEqual([expect.stringContaining('Free some storage'), [copy]]);
  state.full = false;
  await copies.flush();
  expect([copies.problem, (await openTab()).unsaved()]).toEqual([null, [copy]]);
});

test('a damaged copy and one from a later release are left alone, and hide no other', async () => {
  const { openTab, disk } = device();
  const copy = halfTyped();
  disk.set('editor/copy/damaged', '{"version":1,"co');
  disk.set('editor/copy/later', JSON.stringify({ version: 2, copy: { id: 'later' } }));
  disk.set(`editor/copy/${copy.id}`, JSON.stringify({ version: 1, copy }));
  const copies = await openTab();
  await copies.flush();
  expect([copies.unsaved(), disk.size]).toEqual([[copy], 3]);
});
