import { DAY_MS } from '@quotation/domain/calendar';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../../../tests/support/eitherDatabase';
import { addSalesperson, apiClient, PASSWORD, signUp, signUpOwner } from '../../../tests/support/server';
import { listenAs, postQuotation } from '../../../tests/support/shopSamples';
import { resetLinkFor } from './passwordReset';
import { passwordsAt } from './secrets';

const { url, clock, backend, app } = await serverForFile();
const anyone = apiClient(url);
const login = (email, password = PASSWORD) => anyone.call('POST', '/auth/login', { email, password });
const statusOf = async (user) => (await user.call('GET', '/products')).status;

describe('signing in', () => {
  test('an address is one account whatever its case, and its token follows it into its shop', async () => {
    const user = await signUp(url, 'Asha@Example.com');
    expect(user).toMatchObject({ shopId: null, role: null });
    expect(await user.call('GET', '/products')).toMatchObject({ status: 403, body: { code: 'no_shop' } });
    expect((await anyone.call('POST', '/auth/signup', { email: 'asha@example.com', password: PASSWORD })).status).toBe(409);
    const shop = await user.post('/shops', { id: randomUUID(), name: 'Tiles' });
    expect((await user.get('/members')).items).toMatchObject([{ id: user.uid, uid: user.uid, role: 'owner', status: 'active' }]);
    expect((await login(' ASHA@example.com ')).body).toMatchObject({ uid: user.uid, shopId: shop.id, role: 'owner' });
    expect((await user.call('POST', '/shops', { id: randomUUID(), name: 'Second' })).status).toBe(409);
  });

  test('passwords are kept as argon2id, and tokens as hashes', async () => {
    expect(await passwordsAt().hash(PASSWORD)).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
    const { token } = await signUp(url);
    const rows = await Promise.all(['accounts', 'sessions'].map((table) => backend.db.selectFrom(table).selectAll().execute()));
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${token}|${PASSWORD}`));
  });

  test('failures lock an address for a while, in the same way whether or not it has an account', async () => {
    const answers = [];
    for (const email of [(await signUp(url)).email, 'nobody@example.com']) {
      const tries = await Promise.all(Array.from({ length: 12 }, () => login(email, 'wrong password')));
      answers.push(tries.map(({ status, body }) => `${status} ${body.message}`).sort());
      expect(await login(email)).toMatchObject({ status: 429, body: { code: 'too_many' } });
    }
    expect(answers[0]).toEqual(answers[1]);
    expect(answers[0].filter((answer) => answer.startsWith('401'))).toHaveLength(10);
  });

  test('one network address cannot try many accounts, whatever it claims in a header', async () => {
    const statuses = [];
    for (let n = 0; n < 51; n++) {
      const attempt = { method: 'POST', url: '/auth/login', payload: { email: `${n}@example.com`, password: 'x' } };
      statuses.push(
        (await app.inject({ ...attempt, remoteAddress: '127.0.0.9', headers: { 'x-forwarded-for': `127.0.1.${n}` } })).statusCode,
      );
    }
    expect(statuses.slice(-2)).toEqual([401, 429]);
  });

  test('a token lasts while it is used, and ends after 90 idle days or a sign-out', async () => {
    const [busy, idle] = [await signUpOwner(url), await signUpOwner(url)];
    clock.now += 60 * DAY_MS;
    await busy.get('/products');
    await expect
      .poll(() => backend.db.selectFrom('sessions').select('id').where('used_at', '=', clock.now).execute())
      .toHaveLength(1);
    clock.now += 60 * DAY_MS;
    expect([await statusOf(busy), await statusOf(idle)]).toEqual([200, 401]);
    const otherDevice = apiClient(url, (await login(busy.email)).body.token);
    const { socket } = await listenAs(url, busy.token);
    expect((await busy.call('POST', '/auth/logout')).status).toBe(204);
    expect([await statusOf(busy), await statusOf(otherDevice)]).toEqual([401, 200]);
    await expect.poll(() => socket.connected).toBe(false);
  });
});

test('a reset link works once, within an hour, and signs other devices out', async () => {
  const owner = await signUpOwner(url);
  const newToken = async () => (await resetLinkFor(backend.db, owner.email, url, clock.now)).split('#token=')[1];
  const use = (token) => anyone.call('POST', '/auth/reset', { token, password: 'a new password' });
  const late = await newToken();
  clock.now += 3_600_000;
  expect((await use(late)).status).toBe(422);
  const token = await newToken();
  expect((await anyone.call('POST', '/auth/invite/accept', { token, password: PASSWORD })).status).toBe(422);
  expect((await Promise.all([use(token), use(token)])).map(({ status }) => status).sort()).toEqual([200, 422]);
  expect([await statusOf(owner), (await login(owner.email)).status, (await login(owner.email, 'a new password')).status]).toEqual(
    [401, 401, 200],
  );
});

describe('staff', () => {
  const inviteTo = (owner, email, id = randomUUID()) => owner.post('/members', { id, email });
  const accept = ({ inviteToken }, password = PASSWORD) =>
    anyone.call('POST', '/auth/invite/accept', { token: inviteToken, password });

  test('a link joins the shop once, under the id of its member', async () => {
    const owner = await signUpOwner(url);
    const invited = await inviteTo(owner, 'new@example.com');
    const repeated = await inviteTo(owner, 'new@example.com', invited.id);
    expect(invited.inviteUrl).toBe(`${url}/app/invite#token=${invited.inviteToken}`);
    expect(JSON.stringify(await owner.get('/members'))).not.toContain('inviteToken');
    expect((await accept(invited)).body).toMatchObject({ uid: invited.id, shopId: owner.shopId, role: 'sales' });
    expect([(await accept(invited)).status, (await accept(repeated)).status]).toEqual([422, 422]);
    expect((await owner.call('POST', '/members', { id: randomUUID(), email: 'new@example.com' })).body.code).toBe(
      'already_member',
    );
  });

  test('a link ends when it is replaced, withdrawn or a week old', async () => {
    const owner = await signUpOwner(url);
    const [replaced, old, withdrawn] = [
      await inviteTo(owner, 'a@example.com'),
      await inviteTo(owner, 'a@example.com'),
      await inviteTo(owner, 'b@example.com'),
    ];
    await owner.patch(`/members/${withdrawn.id}`, { status: 'removed' });
    expect([(await accept(replaced)).status, (await accept(withdrawn)).status]).toEqual([422, 422]);
    clock.now += 7 * DAY_MS;
    expect((await accept(old)).status).toBe(422);
  });

  test('an existing account joins only with its own password, and only if it has no shop', async () => {
    const [owner, rival] = [await signUpOwner(url), await signUpOwner(url)];
    const invited = await inviteTo(owner, 'has-account@example.com');
    expect(await signUp(url, invited.email)).toMatchObject({ shopId: null });
    expect(await accept(invited, 'not their password')).toMatchObject({ status: 422, body: { field: 'password' } });
    await accept(invited);
    expect((await login(invited.email)).body).toMatchObject({ uid: invited.id, shopId: owner.shopId });
    expect((await accept(await inviteTo(owner, rival.email))).status).toBe(409);
    expect((await login(rival.email)).body).toMatchObject({ shopId: rival.shopId, role: 'owner' });
  });

  test('removal stops tokens and sockets, keeps quotations, and frees the person for another shop', async () => {
    const owner = await signUpOwner(url);
    const sales = await addSalesperson(url, owner);
    const quotation = await postQuotation(sales);
    const { socket } = await listenAs(url, sales.token);
    await owner.patch(`/members/${sales.uid}`, { status: 'removed' });
    expect(await statusOf(sales)).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
    expect(await owner.get(`/quotations/${quotation.id}`)).toMatchObject({ createdBy: sales.uid });
    const { body: session } = await login(sales.email);
    expect(session.shopId).toBeNull();
    expect(await apiClient(url, session.token).post('/shops', { id: randomUUID(), name: 'My own' })).toMatchObject({
      name: 'My own',
    });
    expect((await owner.call('PATCH', `/members/${owner.uid}`, { status: 'removed' })).status).toBe(409);
  });
});
