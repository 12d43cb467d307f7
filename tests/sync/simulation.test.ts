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
  if (request.method === 'patch') request.data = JSON.stringify({ ...JSON.parse(request.data), ...changes });
}

test.for([
  {
    fault: 'no idempotency key',
    found: /lost the field|conflicted with itself/,
    tamper: (request) => request.headers.delete('Idempotency-Key'),
  },
  { fault: 'no base version', found: /lost line/, tamper: (request) => changeBody(request, { baseUpdatedAt: undefined }) },
])('the simulation catches a device that sends $fault', async ({ found, tamper }) => {
  const search = async () => {
    for (let seed = 1; seed <= 200; seed++) await simulate(server, seed, { tamper });
  };
  await expect(search()).rejects.toThrow(found);
});
