import type { ChangePage, Session } from '@quotation/domain/api';
import type { InvitedMember } from '@quotation/domain/records/member';
import assert from 'node:assert/strict';
import type { DeviceStore } from '@/services/sync/DeviceStore';
import { RESOURCES, rowOf } from '@/services/sync/resources';
import { withoutExpiry } from '@quotation/domain/records/quotationStatus';
import { PASSWORD } from '../../support/server';
import type { Request } from '../support/TestDevice';
import { Dice } from './Dice';
import { assertNumbered, Promises, type Everything } from './Promises';
import { SimDevice } from './SimDevice';
import { SimNetwork } from './SimNetwork';
import type { SimServer } from './SimServer';
import { SimUser } from './SimUser';

const STEPS = 70;
const MOST_ROUNDS_TO_SETTLE = 12;

/** An owner and two salespeople, in a shop that has a customer, a product and a draft for them to fight over. */
async function openShop(server: SimServer, dice: Dice): Promise<{ token: string; staff: [email: string, session: Session][] }> {
  const [email, shopId, customerId] = [`${dice.id()}@example.com`, dice.id(), dice.id()];
  const { token } = await server.call<Session>('POST', '/auth/signup', undefined, { email, password: PASSWORD });
  await server.call('POST', '/shops', token, { id: shopId, name: 'Test Tiles', taxPct: 18 });
  await server.call('POST', '/customers', token, { id: customerId, name: 'Meera' });
  await server.call('POST', '/products', token, { id: dice.id(), name: 'Tile', price: 5 });
  const lines = [{ nameSnapshot: 'First', unit: 'box', unitPrice: 50, qty: 1 }];
  await server.call('POST', '/quotations', token, { id: dice.id(), customerId, lines });
  const staff: [string, Session][] = [
    [email, await server.call('POST', '/auth/login', undefined, { email, password: PASSWORD })],
  ];
  for (const address of [`a${email}`, `b${email}`]) {
    const { inviteToken } = await server.call<InvitedMember>('POST', '/members', token, { id: dice.id(), email: address });
    staff.push([
      address,
      await server.call('POST', '/auth/invite/accept', undefined, { token: inviteToken, password: PASSWORD }),
    ]);
  }
  return { token, staff };
}

async function readServer(server: SimServer, token: string): Promise<Everything> {
  const pages = RESOURCES.map(async (name) => [
    name,
    (await server.call<ChangePage<unknown>>('GET', `/${name}?limit=1000`, token)).items,
  ]);
  const everything: Everything = Object.fromEntries(await Promise.all(pages));
  return { ...everything, quotations: everything.quotations.map(withoutExpiry) };
}

async function assertEqualsServer(store: DeviceStore, server: Everything): Promise<void> {
  const byId = (records: readonly { id: string }[]): object => Object.fromEntries(records.map((record) => [record.id, record]));
  for (const resource of RESOURCES) {
    assert.deepEqual(byId(store.rows(resource)), byId(server[resource].map((record) => rowOf(record))));
  }
  for (const record of server.quotations)
    assert.deepEqual(await store.lookUp('quotations', record.id), { state: 'ready', record });
}

interface Variation {
  /** Plants a fault in each request. */
  tamper?: (request: Request) => void;
  /** Midway, the server goes back to an earlier backup. */
  restores?: boolean;
}

/** Runs one seed, and throws if anything was lost, doubled or left different. */
export async function simulate(
  server: SimServer,
  seed: number,
  { tamper = () => undefined, restores }: Variation = {},
): Promise<void> {
  const dice = new Dice(seed);
  const promises = new Promises(restores);
  const network = new SimNetwork(server, dice, tamper);
  server.rewindClock();
  const { token, staff } = await openShop(server, dice);
  const people = staff.map(([email, session], index) => ({
    device: new SimDevice(index, email, session, { server, network, dice }),
    user: new SimUser(index, dice, promises),
  }));
  const backUpAt = restores ? dice.below(STEPS / 2) : -1;
  const restoreAt = STEPS / 2 + dice.below(STEPS / 2);
  let restore: (() => Promise<void>) | undefined;
  const restartAt = dice.below(STEPS * 8);
  for (const { device } of people) device.diskBadness = dice.pick([0, 3, 15]) ?? 0;

  for (let step = 0; step < STEPS; step++) {
    server.now += dice.pick([0, 1, 1000, 60_000]) ?? 0;
    const { device, user } = dice.pick(people) ?? assert.fail();
    await device.wake();
    const store = dice.pick(device.stores) ?? assert.fail();
    const inShop = store.rows('shops').length > 0;
    if (inShop) await user.act(store);
    if (!inShop || dice.chance(8)) void store.refresh();
    else if (dice.chance(50)) void store.exchange.send();
    for (const { device: other } of people) {
      if (dice.chance(20)) void dice.pick(other.stores)?.exchange.pull(dice.chance(70) ? 'quotations' : 'products');
    }
    if (dice.chance(8)) device.online = !device.online || dice.chance(30);
    if (dice.chance(4)) device.crash();
    if (dice.chance(1) && !restores) await device.revokeToken();
    if (step === restartAt) await server.restart();
    if (dice.chance(50)) network.releaseOne();
    await server.quiet();
    if (step === backUpAt) restore = await server.backUp(store.replica.owner.shopId);
    if (step === restoreAt && restore) {
      await restore();
      server.now += 60_000;
    }
  }

  for (const { device } of people) Object.assign(device, { online: true, diskBadness: 0 });
  await network.heal();
  // A device can find records to give back in a round that began calm, which the others then have to pull.
  for (let round = 0, calmRounds = 0; calmRounds < (restores ? 2 : 1); round++) {
    assert.ok(round < MOST_ROUNDS_TO_SETTLE, 'Writes still wait on a good link');
    let calm = true;
    for (const { device, user } of people) {
      await device.wake();
      for (const store of device.stores) {
        await store.load();
        calm &&= store.unsent().length === 0;
        const finished = await store.exchange.syncAll();
        calm &&= finished;
        if (finished) for (const unsent of store.unsent()) await user.settle(store, unsent);
      }
    }
    calmRounds = calm ? calmRounds + 1 : 0;
  }

  const everything = await readServer(server, token);
  promises.assertKept(everything);
  assertNumbered(everything);
  for (const { device } of people) {
    for (const store of device.stores) await assertEqualsServer(store, everything);
    device.crash();
    await device.wake();
    for (const store of device.stores) await assertEqualsServer(store, everything);
  }
}
