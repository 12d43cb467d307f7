import type { Quotation } from '@quotation/domain/records/quotation';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { afterAll, beforeAll } from 'vitest';
import type { PreparedPhoto, ShopStore } from '@/services/sync/types';
import { addSalesperson, signUpOwner, startServer, type RunningServer, type TestMember } from '../../support/server';
import { syncedDevice, type TestDevice } from './TestDevice';

export function boxesOfTile(qty: number): { nameSnapshot: string; unit: 'box'; unitPrice: number; qty: number }[] {
  return [{ nameSnapshot: 'Carrara', unit: 'box', unitPrice: 500, qty }];
}

export async function tilePhoto(background: string = 'teal'): Promise<PreparedPhoto> {
  const uri = async (width: number): Promise<string> => {
    const jpeg = await sharp({ create: { width, height: width, channels: 3, background } })
      .jpeg()
      .toBuffer();
    return `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  };
  return { fullUri: await uri(800), thumbUri: await uri(400) };
}

export async function whole(store: ShopStore, id: string): Promise<Quotation> {
  const found = await store.lookUp('quotations', id);
  if (found.state !== 'ready') throw new Error(`The quotation is ${found.state}`);
  return found.record;
}

export interface TwoDevices {
  owner: TestMember;
  /** The owner's and a salesperson's. */
  a: TestDevice;
  b: TestDevice;
  /** Five boxes for a customer, on both devices. */
  draft: Quotation;
  /** The server's, in the order of their numbers. */
  quotations(): Promise<Quotation[]>;
}

export async function shopWithTwoDevices(url: string): Promise<TwoDevices> {
  const owner = await signUpOwner(url);
  const { id: customerId } = await owner.post<{ id: string }>('/customers', { id: randomUUID(), name: 'Meera' });
  const draft = await owner.post<Quotation>('/quotations', { id: randomUUID(), customerId, lines: boxesOfTile(5) });
  return {
    owner,
    draft,
    a: await syncedDevice(url, owner),
    b: await syncedDevice(url, await addSalesperson(url, owner)),
    quotations: async () =>
      (await owner.get<{ items: Quotation[] }>('/quotations')).items.sort((x, y) => `${x.number}`.localeCompare(`${y.number}`)),
  };
}

/** One real server for the file. */
export function setUpServer(): { url: () => string; shop: () => Promise<TwoDevices> } {
  let server: RunningServer;
  beforeAll(async () => void (server = await startServer()));
  afterAll(() => server.close());
  return { url: () => server.url, shop: () => shopWithTwoDevices(server.url) };
}
