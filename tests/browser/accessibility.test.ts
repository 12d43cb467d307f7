import axe from 'axe-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { stockDemoShop } from '../../server/src/standIn/demoShop';
import { startStandIn } from '../../server/src/standIn/startStandIn';
import { DESKTOP, launchChromium, openDevice, WEB_DIR } from '../support/browser';
import { tourApp } from '../support/tour';

let browser, standIn, demo;

beforeAll(async () => {
  [browser, standIn] = await Promise.all([launchChromium(), startStandIn({ webDir: WEB_DIR })]);
  demo = await stockDemoShop(standIn);
}, 180_000);
afterAll(() => Promise.all([browser.close(), standIn.close()]));

test.concurrent.each([
  ['a small phone', { viewport: { width: 320, height: 640 }, hasTouch: true }],
  ['a desktop', DESKTOP],
])('on %s no screen has a serious accessibility fault or runs off the side', async (_name, options) => {
  const { page, faults } = await openDevice(browser, options);
  await tourApp(page, standIn, demo, async (screen) => {
    await page.evaluate(`window.axe || (() => { ${axe.source} })()`);
    const { violations } = await page.evaluate(`axe.run({ resultTypes: ['violations'], iframes: false, preload: false })`);
    for (const { id, impact, nodes } of violations) {
      if (['serious', 'critical'].includes(impact)) faults.push(`${screen}: ${id}: ${nodes[0].html.slice(0, 200)}`);
    }
    if (await page.evaluate('document.body.scrollWidth > innerWidth')) faults.push(`${screen} is wider than the window`);
  });
  await page.context().close();
  expect(faults).toEqual([]);
});
