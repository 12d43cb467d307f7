import type { InvitedMember } from '@quotation/domain/records/member';
import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { resetLinkFor } from '../../server/src/services/passwordReset';
import { PHONE } from '../support/browser';
import { addSalesperson, apiClient, PASSWORD, signUp, signUpOwner, type TestMember } from '../support/server';
import { setUpShowroom } from '../support/showroom';
import { answerDialog, button, field, fillIn, openFromMore, press, seeText, visit } from '../support/steps';

const showroom = setUpShowroom();
const newOwner = (name = 'Test Tiles') => signUpOwner(showroom.server.url, { name });
const signInStatus = async (email: string, password: string) =>
  (await apiClient(showroom.server.url).call('POST', '/auth/login', { email, password })).status;
const inviteLink = async (owner: TestMember, email: string) =>
  (await owner.post<InvitedMember>('/members', { id: randomUUID(), email })).inviteUrl;

async function landsInShop(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).waitFor();
  await page.waitForURL(/\/app\/home$/);
}

test('signing in marks bad fields, names a wrong password and an unreachable server, and keeps what was typed', async () => {
  const owner = await newOwner();
  const page = await showroom.open();
  await fillIn(page, { 'E-mail': 'asha at example' });
  await press(page, 'Sign in');
  await seeText(page, 'E-mail should look like name@example.com');
  await seeText(page, 'Password is required');
  expect(await field(page, 'E-mail').inputValue()).toBe('asha at example');

  await fillIn(page, { 'E-mail': ` ${owner.email.toUpperCase()} `, Password: 'not the one' });
  await page.keyboard.press('Enter');
  await seeText(page, 'Wrong e-mail or password');

  await page.context().setOffline(true);
  await fillIn(page, { Password: PASSWORD });
  await page.keyboard.press('Enter');
  await seeText(page, "Can't reach server, try again");
  await page.context().setOffline(false);
  await press(page, 'Sign in');
  await landsInShop(page, 'Test Tiles');
});

test('the owner copies an invite link, its opener lands in the shop, and removal returns them to Sign in', async () => {
  const owner = await showroom.openAs(await newOwner('Marble House'), {
    ...PHONE,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openFromMore(owner, 'Staff');
  await fillIn(owner, { 'E-mail': 'Kiran@Example.com' });
  await owner.keyboard.press('Enter');
  await seeText(owner, /^No e-mail was sent/);
  await seeText(owner, /^This link opens only on the computer that runs the server/);
  await press(owner, 'Copy link');
  await seeText(owner, 'Link copied');
  const copied = await owner.evaluate<string>('navigator.clipboard.readText()');
  await seeText(owner, copied);
  await press(owner, 'Close');
  await press(owner, 'New link for kiran@example.com');
  const link = await owner.getByText(/#token=/).innerText();
  expect(link).not.toBe(copied);
  await press(owner, 'Close');
  const row = owner.getByRole('group', { name: 'kiran@example.com' });
  await seeText(row, 'Invited, not joined yet');

  const kiran = await showroom.open();
  await kiran.goto(link);
  await fillIn(kiran, { Password: 'short' });
  await press(kiran, 'Join the shop');
  await seeText(kiran, 'Password must have 8 to 200 characters');
  await fillIn(kiran, { Password: PASSWORD });
  await press(kiran, 'Join the shop');
  await landsInShop(kiran, 'Marble House');
  await seeText(row, 'Salesperson');

  await press(owner, 'Remove kiran@example.com');
  await answerDialog(owner, 'Remove');
  await row.waitFor({ state: 'detached' });
  await seeText(kiran, 'You were signed out. Sign in again to carry on.');

  await kiran.goto(link);
  await fillIn(kiran, { Password: PASSWORD });
  await kiran.keyboard.press('Enter');
  await seeText(kiran, 'This link has expired or has already been used. Ask for a new one');
  await press(kiran, 'Cancel');
  await button(kiran, 'Sign in').waitFor();
});

test('an account with no shop joins one by pasting the message that held the link', async () => {
  const user = await signUp(showroom.server.url);
  const link = await inviteLink(await newOwner('Marble House'), user.email);
  const page = await showroom.open();
  await fillIn(page, { 'E-mail': user.email, Password: PASSWORD });
  await page.keyboard.press('Enter');
  await button(page, 'Create shop').waitFor();
  await press(page, 'I have an invite link');
  await fillIn(page, { 'Invite link': `Join Marble House: ${link}`, Password: 'a new password' });
  await page.keyboard.press('Enter');
  await seeText(page, 'This e-mail already has an account. Enter its current password');
  await fillIn(page, { Password: PASSWORD });
  await page.keyboard.press('Enter');
  await landsInShop(page, 'Marble House');
});

test('an invite link switches a signed-in device, and stays open when the old session turns out to have ended', async () => {
  const [first, second] = await Promise.all([newOwner('First Shop'), newOwner('Second Shop')]);
  const page = await showroom.openAs(first);
  await page.goto(await inviteLink(second, 'nila@example.com'));
  await seeText(page, new RegExp(`^You are signed in as ${first.email}`));
  await fillIn(page, { Password: PASSWORD });
  await page.keyboard.press('Enter');
  await landsInShop(page, 'Second Shop');

  await page.goto('about:blank');
  const { items } = await second.get<{ items: InvitedMember[] }>('/members');
  await second.patch(`/members/${items.find(({ role }) => role === 'sales')!.uid}`, { status: 'removed' });
  const link = await inviteLink(first, 'nila@example.com');
  await Promise.all([page.waitForResponse((response) => response.status() === 401), page.goto(link)]);
  await page.getByText('You are signed in').waitFor({ state: 'detached' });
  await fillIn(page, { Password: PASSWORD });
  await page.keyboard.press('Enter');
  await landsInShop(page, 'First Shop');
});

test('reset says when the server sends no mail, and its link sets the password, signed out or in', async () => {
  const { url, backend } = showroom.server;
  const owner = await newOwner();
  const page = await showroom.open();
  await press(page, 'Forgot your password?');
  await button(page, 'Request a link').waitFor();
  await fillIn(page, { 'E-mail': owner.email });
  await page.keyboard.press('Enter');
  await seeText(page, /^This server sends no e-mail/);

  for (const password of ['a fresh start', 'another fresh start']) {
    await page.goto((await resetLinkFor(backend.db, owner.email, url, Date.now()))!);
    await fillIn(page, { 'New password': password });
    await press(page, 'Set password');
    await landsInShop(page, 'Test Tiles');
    expect([await signInStatus(owner.email, PASSWORD), await signInStatus(owner.email, password)]).toEqual([401, 200]);
  }
});

test('a 403 hides the action and says so', async () => {
  const owner = await newOwner();
  const page = await showroom.openAs(owner);
  const sales = await addSalesperson(showroom.server.url, owner);
  // The server answers these calls as it does a salesperson's, while the device believes that it is the owner's.
  await page.route(/\/(members$|analytics\?)/, (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: `Bearer ${sales.token}` } }),
  );
  await openFromMore(page, 'Staff');
  await fillIn(page, { 'E-mail': 'someone@example.com' });
  await press(page, 'Invite');
  await seeText(page, 'Not allowed for your role');
  expect(await button(page, 'Invite').count()).toBe(0);

  await visit(page, 'analytics');
  await page.getByRole('radio', { name: owner.email }).click();
  await seeText(page, 'Not allowed for your role');
  expect(await page.getByRole('radiogroup', { name: 'Whose figures' }).count()).toBe(0);
});

test('signing out warns of an unsent change, which is sent after signing in again', async () => {
  const owner = await newOwner();
  const page = await showroom.openAs(owner);
  await page.route('**/customers', (route) => route.abort());
  await press(page, /^Add a customer/);
  await fillIn(page, { Name: 'Farah Khan' });
  await press(page, 'Save');
  await openFromMore(page, 'Settings');
  await press(page, 'Sign out');
  await seeText(page, /You have 1 change still to sync/);
  await answerDialog(page, 'Sign out');
  await button(page, 'Sign in').waitFor();

  await page.unrouteAll();
  await fillIn(page, { 'E-mail': owner.email, Password: PASSWORD });
  await page.keyboard.press('Enter');
  await expect.poll(() => owner.get('/customers')).toMatchObject({ items: [{ name: 'Farah Khan' }] });
});

test("Delete my data erases a salesperson's account, and an owner's only with the shop's name and the password", async () => {
  const owner = await newOwner("Rao's Tiles");
  const sales = await addSalesperson(showroom.server.url, owner);
  async function deleteWith(page: Page, typed: Record<string, string>): Promise<void> {
    await fillIn(page, typed);
    await press(page, /^Delete my account/);
    await answerDialog(page, 'Delete for good');
  }

  const theirs = await showroom.openAs(sales);
  await visit(theirs, 'settings/delete');
  await deleteWith(theirs, { Password: PASSWORD });
  await button(theirs, 'Sign in').waitFor();
  expect([await signInStatus(sales.email, PASSWORD), await signInStatus(owner.email, PASSWORD)]).toEqual([401, 200]);

  const page = await showroom.openAs(owner);
  await openFromMore(page, 'Settings');
  await press(page, /^Delete my data/);
  await fillIn(page, { 'Shop name': 'Tiles', Password: PASSWORD });
  await page.keyboard.press('Enter');
  await seeText(page, "Type the shop's name: Rao's Tiles");
  await deleteWith(page, { 'Shop name': 'rao’s tiles ', Password: 'not the one' });
  await page.locator('input[aria-label="Password"][aria-invalid="true"]').waitFor();
  await deleteWith(page, { Password: PASSWORD });
  await button(page, 'Sign in').waitFor();
  expect(await signInStatus(owner.email, PASSWORD)).toBe(401);
  expect((await owner.call('GET', '/shops')).status).toBe(401);
});
