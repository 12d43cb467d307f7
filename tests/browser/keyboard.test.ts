import { expect, test } from 'vitest';
import { DESKTOP } from '../support/browser';
import { pickProduct, startQuotation } from '../support/editorSteps';
import { storeSent } from '../support/quotationSamples';
import { signUpOwner } from '../support/server';
import { postProduct } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { button, field, seeText, sheet, typeOnceFocused } from '../support/steps';

const showroom = setUpShowroom();

test('the focus follows the keyboard into a screen, a sheet and a refused form, and comes back from each', async () => {
  const owner = await signUpOwner(showroom.server.url);
  await storeSent(owner);
  await postProduct(owner);
  const page = await showroom.openAs(owner, DESKTOP);
  const { keyboard } = page;
  const focused = () =>
    page.evaluate(() => document.activeElement!.ariaLabel ?? document.activeElement!.textContent!.replace(/^[^\w]+/, ''));
  /** Gives what was passed on the way. */
  async function tabAndEnter(name: string): Promise<string[]> {
    const passed: string[] = [];
    while (!passed.at(-1)?.startsWith(name)) {
      expect(passed.length, `the way to ${name}`).toBeLessThan(40);
      await keyboard.press('Tab');
      passed.push((await page.locator('body:focus-within').count()) ? await focused() : '');
    }
    await keyboard.press('Enter');
    return passed;
  }

  await tabAndEnter('QT-0001');
  await button(page, 'Reject').waitFor();
  await tabAndEnter('Reject');
  await sheet(page).waitFor();
  await expect.poll(focused).toBe('Close');
  await keyboard.press('Escape');
  await expect.poll(focused).toBe('Reject');
  expect(await tabAndEnter('Back'), 'Home is hidden').not.toContain('New quotation');
  await expect.poll(focused).toMatch(/^QT-0001/);

  await tabAndEnter('Catalogue');
  await button(page, /^Carrara/).waitFor();
  expect((await tabAndEnter('New product')).join()).not.toContain('Carrara');
  await field(page, 'Name').fill('Oak');
  await tabAndEnter('Save product');
  await seeText(page, 'Price is required');
  await expect.poll(focused).toBe('Price');
  await keyboard.type('50');
  await tabAndEnter('Save product');
  await expect.poll(focused).toBe('New product');
});

test("the preview's pages show that they have the focus, and Escape closes it from there", async () => {
  const owner = await signUpOwner(showroom.server.url);
  await postProduct(owner);
  const page = await showroom.openAs(owner, DESKTOP);
  await startQuotation(page);
  await pickProduct(page, 'Carrara');
  await typeOnceFocused(page, 'Quantity', '2');
  await button(page, 'Preview').press('Enter');
  const pages = sheet(page).locator('iframe');
  await pages.contentFrame().getByText('Carrara').first().waitFor();
  await expect.poll(() => pages.evaluate((frame) => frame.contentDocument.readyState)).toBe('complete');
  const ring = () => pages.evaluate((frame) => getComputedStyle(frame).outlineStyle);
  expect(await ring()).toBe('none');
  await button(sheet(page), 'Close').press('Tab');
  await expect.poll(ring).toBe('solid');
  await page.keyboard.press('Escape');
  await sheet(page).waitFor({ state: 'detached' });
});
