// Writes every screen of the demo shop, and the PDF of its flat, to screenshots/. Other sizes: npm run screenshots -- 320x640
import { mkdirSync, writeFileSync } from 'node:fs';
import { stockDemoShop } from '../server/src/standIn/demoShop';
import { startStandIn } from '../server/src/standIn/startStandIn';
import { launchChromium, openDevice, signIn, WEB_DIR } from '../tests/support/browser';
import { pdfPageSizes, renderPdfPage } from '../tests/support/pdf';
import { downloadBy, openQuotation } from '../tests/support/quotationSamples';
import { tourApp } from '../tests/support/tour';

const PHOTOS_ARRIVE_MS = 500;
const sizes = process.argv.length > 2 ? process.argv.slice(2) : ['390x844', '1440x900'];
const [browser, standIn] = await Promise.all([
  launchChromium(['--use-fake-device-for-media-stream']),
  startStandIn({ webDir: WEB_DIR }),
]);
try {
  const demo = await stockDemoShop(standIn);
  for (const size of sizes) {
    const [width = 0, height = 0] = size.split('x').map(Number);
    const { page } = await openDevice(browser, { viewport: { width, height }, hasTouch: width < 1024, permissions: ['camera'] });
    await tourApp(page, standIn, demo, async (name) => {
      await page.waitForTimeout(PHOTOS_ARRIVE_MS);
      await page.screenshot({ path: `screenshots/${size}/${name}.png` });
    });
  }

  const { page } = await openDevice(browser);
  await signIn(page, standIn.url, standIn.owner);
  await openQuotation(page, demo.flat);
  const { pdf } = await downloadBy(page, 'Share again');
  mkdirSync('screenshots/pdf', { recursive: true });
  writeFileSync('screenshots/pdf/flat.pdf', pdf);
  pdfPageSizes(pdf).forEach((_size, index) =>
    writeFileSync(`screenshots/pdf/page-${index + 1}.png`, renderPdfPage(pdf, index + 1, 110)),
  );
  console.log('The pictures are in screenshots/.');
} finally {
  await Promise.all([browser.close(), standIn.close()]);
}
