import { tagPayload } from '@quotation/domain/qr';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PHONE } from '../support/browser';
import { productHeading } from '../support/catalogueSteps';
import { PHONE_WITH_CAMERA, setUpFakeCamera } from '../support/fakeCamera';
import { storeSent } from '../support/quotationSamples';
import { signUpOwner } from '../support/server';
import { postProduct } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { openTab, press, seeText } from '../support/steps';

const camera = setUpFakeCamera();
const showroom = setUpShowroom({ chromiumArgs: camera.chromiumArgs });

async function shopWithTags() {
  const owner = await signUpOwner(showroom.server.url);
  const tagOf = async (name: string) =>
    tagPayload(owner.shopId, { kind: 'product', id: (await postProduct(owner, { name, price: 50 })).id });
  return { owner, a: await tagOf('Tile A'), b: await tagOf('Tile B') };
}

test('A, B, A and then a quotation all open, and the camera is off behind each', async () => {
  const { owner, a, b } = await shopWithTags();
  const quotation = await storeSent(owner);
  const page = await showroom.openAs(owner, PHONE_WITH_CAMERA);
  const streams = await page.evaluateHandle(() => {
    const opened: MediaStream[] = [];
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => opened[opened.push(await open(wanted)) - 1]!;
    return opened;
  });
  await camera.showCode(a);
  await openTab(page, 'Scan');
  const steps = { 'Tile A': b, 'Tile B': a };
  for (const [name, next] of [
    ...Object.entries(steps),
    ['Tile A', tagPayload(owner.shopId, { kind: 'quotation', id: quotation.id })] as const,
  ]) {
    await productHeading(page, name).waitFor();
    await expect.poll(() => streams.evaluate((opened) => [...new Set(opened.map(({ active }) => active))])).toEqual([false]);
    await camera.showCode(next);
    await press(page, 'Back');
  }
  await page.waitForURL(`**/quotations/${quotation.id}`);
});

test('a browser with no barcode detector scans offline, with the decoder that the app kept', async () => {
  const { owner, a } = await shopWithTags();
  const page = await showroom.openAs(owner, { ...PHONE_WITH_CAMERA, serviceWorkers: 'allow' });
  await openTab(page, 'Catalogue');
  await seeText(page, 'Tile A');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.reload();
  await page.evaluate(() => Reflect.deleteProperty(window, 'BarcodeDetector'));
  await camera.showCode(a);
  await openTab(page, 'Scan');
  await productHeading(page, 'Tile A').waitFor();

  await camera.showCode(tagPayload(owner.shopId, { kind: 'product', id: randomUUID() }));
  await press(page, 'Back');
  await seeText(page, 'Not synced to this device yet');
});

test('a denied camera is explained, a USB scanner still works, and the camera starts once allowed', async () => {
  const { owner, a, b } = await shopWithTags();
  const page = await showroom.openAs(owner, { ...PHONE, permissions: [] });
  await openTab(page, 'Scan');
  await seeText(page, /allow the camera for this site/);
  await Promise.all([...b.toUpperCase(), 'Enter'].map((key) => page.keyboard.down(key)));
  await productHeading(page, 'Tile B').waitFor();

  await press(page, 'Back');
  await seeText(page, 'The camera is not allowed');
  await camera.showCode(a);
  await page.context().grantPermissions(['camera']);
  await press(page, 'Try again');
  await productHeading(page, 'Tile A').waitFor();
});
