import { expect, test } from 'vitest';
import { signUpOwner } from '../support/server';
import { postProduct } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { openTab, press } from '../support/steps';

const showroom = setUpShowroom();

test('a search that removes rows before they are measured throws nothing', async () => {
  const owner = await signUpOwner(showroom.server.url);
  for (let n = 0; n < 30; n++) await postProduct(owner, { name: `Tile ${n}`, sku: `T${n}`, price: 50 });
  const page = await showroom.openAs(owner);
  await openTab(page, 'Catalogue');
  await page.getByRole('textbox').fill('tile 29');

  // The list fills, and narrows again between the browser's measuring its rows and their layout events.
  await page.getByRole('textbox').evaluate(async (search) => {
    const type = (text) => {
      Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(search, text);
      search.dispatchEvent(new Event('input', { bubbles: true }));
    };
    for (let round = 0; round < 10; round++) {
      type('tile');
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      type(`tile ${10 + (round % 5)}`);
      await new Promise((resolve) => setTimeout(resolve, 30));
    }
  });
  await expect.poll(() => page.getByRole('button', { name: /Tile \d/ }).count()).toBe(1);
});

test('a list behind another screen draws no more rows, and is where it was on return', async () => {
  const owner = await signUpOwner(showroom.server.url);
  await Promise.all(Array.from({ length: 300 }, (_, n) => postProduct(owner, { name: `Tile ${100 + n}`, price: 50 })));
  const page = await showroom.openAs(owner);
  await openTab(page, 'Catalogue');
  const row = page.getByRole('button', { name: /^Tile 160/ });
  const drawn = page.locator('button', { hasText: /Tile \d/ });
  await expect
    .poll(async () => {
      await drawn.last().evaluate((last) => last.scrollIntoView());
      return row.count();
    })
    .toBe(1);
  await row.scrollIntoViewIfNeeded();

  for (const price of [60, 70]) {
    await row.click();
    await page.getByRole('button', { name: 'Add to current quotation' }).waitFor();
    const { items } = await owner.get('/products?limit=1000');
    await owner.patch(`/products/${items.find(({ name }) => name === 'Tile 160').id}`, { price });
    await page.getByText(`₹${price}.00 / piece`).filter({ visible: true }).waitFor();
    await press(page, 'Back');
    await row.waitFor();
    const { y } = await row.boundingBox();
    expect(y).toBeGreaterThan(0);
    expect(y).toBeLessThan(844);
    expect(await drawn.count()).toBeLessThan(100);
  }
});
