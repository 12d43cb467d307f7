import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { SimServer } from './simulation/SimServer';
import { simulate } from './simulation/simulate';

// For a long run: SEEDS=10000 npx vitest run tests/sync/simulation.test.ts. FIRST_SEED repeats a failure.
const first = Number(process.env.FIRST_SEED ?? 1);
const seeds = Array.from({ length: Number(process.env.SEEDS ?? 200) }, (_, index) => first + index);
const BATCH = 50;
const batches = seeds.filter((_, index) => index % BATCH === 0).map((start) => seeds.slice(start - first, start - first + BATCH));

let server;
beforeEach(async () => void (server = await SimServer.start()));
afterEach(() => server.close());

test.for(batches.map((batch) => ({ batch, from: batch[0] })))(
  'three devices lose and double nothing, from seed $from',
  async ({ batch }) => {
    const failures = [];
    for (const seed of batch)
      await simulate(server, seed, { restores: seed % 5 === 0 }).catch((error) => failures.push(`seed ${seed}: ${error.stack}`));
    expect(failures.join('\n\n')).toBe('');
  },
);

function changeBody(request, changes) {
  request.data = JSON.stringify({ ...JSON.parse(request.data), ...changes });
}

const tried = new Set();
function renameIfRetried(request) {
  const key = request.headers.get('Idempotency-Key');
  if (request.method === 'post' && request.url === '/quotations' && tried.has(key)) {
    request.headers.delete('Idempotency-Key');
    changeBody(request, { id: randomUUID() });
  }
  tried.add(key);
}

function dropBase(request) {
  if (request.method === 'patch') changeBody(request, { baseUpdatedAt: undefined });
}

test.for([
  { fault: 'gives a retried draft a new id', tamper: renameIfRetried, found: /doubled/ },
  { fault: 'sends no base version', tamper: dropBase, found: /lost line/ },
])('the simulation catches a device that $fault', async ({ tamper, found }) => {
  const failures = [];
  for (let seed = 1; seed <= 50 && !found.test(failures.join()); seed++) {
    await simulate(server, seed, { tamper }).catch((error) => failures.push(error.message));
  }
  expect(failures.join()).toMatch(found);
});
