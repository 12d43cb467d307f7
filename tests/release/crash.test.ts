import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { buildCommand } from '../support/command';
import { apiClient, signUpOwner } from '../support/server';
import { boxesOfTile, readAll } from '../support/shopSamples';

const KILLS = 20;
const WRITERS = 6;

const command = await buildCommand();
afterAll(command.remove);

test('SIGKILL during writes loses nothing that was acknowledged, and a retry doubles nothing', async () => {
  const env = { DATA_DIR: command.scratch() };
  let server = await command.serve(env);
  const { token } = await signUpOwner(server.url);
  const acknowledged = new Map();
  const unanswered = [];
  const send = (id) =>
    apiClient(server.url, token).call(
      'POST',
      '/quotations',
      { id, lines: Array(20).fill(boxesOfTile(2)) },
      { 'idempotency-key': id },
    );

  for (let kill = 0; kill < KILLS; kill++) {
    const killAt = acknowledged.size + 1 + (kill % 7) * 2;
    async function writeUntilKilled() {
      for (;;) {
        const id = randomUUID();
        const answer = await send(id).catch(() => undefined);
        if (!answer) return unanswered.push(id);
        expect(answer.status).toBe(201);
        if (acknowledged.set(id, answer.body).size === killAt) server.process.kill('SIGKILL');
      }
    }
    await Promise.all([server.finished, ...Array.from({ length: WRITERS }, writeUntilKilled)]);
    server = await command.serve(env);
  }

  for (const id of unanswered) acknowledged.set(id, (await send(id)).body);
  const stored = await readAll(apiClient(server.url, token), 'quotations');
  expect(new Map(stored.map((quotation) => [quotation.id, quotation]))).toEqual(acknowledged);
  expect(stored.map(({ number }) => Number(number.slice(3)))).toEqual(stored.map((_, index) => index + 1));
});
