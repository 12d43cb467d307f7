import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { serverForFile } from '../../../tests/support/eitherDatabase';
import { apiClient, signUpOwner } from '../../../tests/support/server';

const inbox = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _, done) => done(address.startsWith('bounce') ? new Error(`No mailbox ${address}`) : undefined),
  async onData(stream, { envelope }, done) {
    const raw = await text(stream);
    const [head] = raw.split('\r\n\r\n');
    inbox.push({
      to: envelope.rcptTo.map(({ address }) => address),
      head,
      body: raw.replaceAll('=\r\n', '').replaceAll('=3D', '='),
    });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise((resolve) => smtp.close(resolve)));

const logs = [];
const { url, app } = await serverForFile({
  publicUrl: 'https://shop.example.com',
  mail: { smtpUrl: `smtp://127.0.0.1:${smtp.server.address().port}`, from: 'Quotations <no-reply@example.com>' },
  logger: { level: 'trace', stream: { write: (line) => logs.push(line) } },
});
const anyone = apiClient(url);
const mailTo = (email) => inbox.filter(({ to }) => to.includes(email));
const soon = (read) => expect.poll(read, { timeout: 10_000 });

test("an invitation is mailed, and the shop's name cannot add a header", async () => {
  const owner = await signUpOwner(url, { name: 'Tiles\r\nBcc: other@example.com' });
  const invited = await owner.post('/members', { id: randomUUID(), email: 'new@example.com' });
  await soon(() => mailTo('new@example.com')).toMatchObject([{ to: ['new@example.com'] }]);
  const [{ head, body }] = mailTo('new@example.com');
  expect(head).not.toMatch(/^Bcc/im);
  expect(body).toContain(`https://shop.example.com/app/invite#token=${invited.inviteToken}`);
  const again = await owner.post('/members', { id: invited.id, email: invited.email });
  expect([invited.sendsMail, again.sendsMail]).toEqual([true, false]);
});

test('a reset answers alike for every address, and mails only a few links, built from PUBLIC_URL', async () => {
  const { email, uid } = await signUpOwner(url);
  for (const asked of ['nobody@example.com', email, email, email, email, email]) {
    const reply = await app.inject({
      method: 'POST',
      url: '/auth/reset',
      payload: { email: asked },
      headers: { host: 'other.example' },
    });
    expect([reply.statusCode, reply.json()]).toEqual([202, { sendsMail: true }]);
  }
  await soon(() => mailTo(email)).toHaveLength(3);
  const [, token] = mailTo(email)[0].body.match(/https:\/\/shop\.example\.com\/app\/reset#token=(\S+)/);
  expect(await anyone.post('/auth/reset', { token, password: 'a new password' })).toMatchObject({ uid });
  expect([mailTo(email).length, mailTo('nobody@example.com').length]).toEqual([3, 0]);
});

test('a bounce fails no request, and the log holds no address, password, token or search', async () => {
  const owner = await signUpOwner(url);
  await owner.get('/quotations?order=newest&q=Meera');
  await owner.call('GET', '/unknown?q=Meera');
  const { inviteToken } = await owner.post('/members', { id: randomUUID(), email: 'bounce@example.com' });
  await soon(() => logs.join()).toContain('Could not mail an invitation');
  for (const secret of ['@example.com', owner.password, owner.token, inviteToken, 'Meera'])
    expect(logs.join()).not.toContain(secret);
});
