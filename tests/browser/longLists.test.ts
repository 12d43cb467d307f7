import { expect, test } from 'vitest';
import { storeProduct } from '../support/editorSteps';
import { signUpOwner } from '../support/server';
import { setUpShowroom } from '../support/showroom';

const showroom = setUpShowroom();

test('a search that removes rows before they are measured throws nothing', async () => {
  const owner = await signUpOwner(showroom.server.url);
  for (let n = 0; n < 30; n++) await storeProduct(owner, { name: `Tile ${n}`, sku: `T${n}`, price: 50 });
  const page = await showroom.openAs(owner);
  await page.getByRole('tab', { name: 'Catalogue' }).click();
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
