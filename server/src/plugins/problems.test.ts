import Fastify from 'fastify';
import { request } from 'node:http';
import { PassThrough } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { answerWithProblems } from './problems';

test('a client that hangs up before its reply is not logged as a failure, and a stream that breaks is', async () => {
  const logs = [];
  const app = Fastify({ logger: { level: 'error', stream: { write: (line) => logs.push(JSON.parse(line).msg) } } });
  onTestFinished(() => app.close());
  answerWithProblems(app);
  const body = new PassThrough();
  app.post('/left', (_, reply) => {
    client.destroy();
    return reply.send(body);
  });
  app.get('/broken', (_, reply) => reply.send(new PassThrough().destroy()));
  const url = await app.listen({ port: 0, host: '127.0.0.1' });
  const client = request(`${url}/left`, { method: 'POST', headers: { 'content-type': 'text/plain' } });
  client.on('error', () => undefined).end('read in full');
  await expect.poll(() => body.destroyed).toBe(true);
  expect((await fetch(`${url}/broken`)).status).toBe(500);
  expect(logs).toEqual(['Could not answer GET /broken']);
});
