import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';
import { editQuotation } from '../support/editorSteps';
import { openQuotation } from '../support/quotationSamples';
import { signUpOwner } from '../support/server';
import { boxesOfTile, postQuotation } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { button, openTab } from '../support/steps';

const showroom = setUpShowroom();
const SHOP = 'Shree Venkateshwara Ceramics, Sanitaryware & Hardware';

async function isCut(text: Locator): Promise<boolean> {
  await text.page().evaluate('document.fonts.ready');
  return text.evaluate((it) => it.scrollHeight > it.clientHeight + 1 || it.scrollWidth > it.clientWidth + 1);
}

test('long names and large amounts stay whole at 320 wide, and Home shares its row at a desk', async () => {
  const owner = await signUpOwner(showroom.server.url, { name: SHOP, quotePrefix: 'SVC/PUNE/2026-27/' });
  const quotation = await postQuotation(owner, { lines: [boxesOfTile(5000, { unitPrice: 99_999_999 })] }, 'sent', 'accepted');
  const page = await showroom.openAs(owner, { viewport: { width: 320, height: 568 } });
  expect(await isCut(page.getByText('SVC/PUNE/2026-27/0001'))).toBe(false);
  for (const tab of ['Home', 'Catalogue']) {
    await openTab(page, tab);
    expect(await isCut(page.getByRole('heading', { name: SHOP }))).toBe(false);
  }

  await openQuotation(page, quotation);
  const totals = await page.getByText('₹5,89,99,99,94,100.00').filter({ visible: true }).all();
  expect(totals).toHaveLength(2);
  for (const total of totals) {
    const { x, width, height } = (await total.boundingBox())!;
    expect({ inside: x + width < 320, oneLine: height < 30 }).toEqual({ inside: true, oneLine: true });
  }

  await page.setViewportSize({ width: 1440, height: 900 });
  await page.getByRole('tab', { name: 'Quotations', selected: true }).waitFor();
  await openTab(page, 'Home');
  expect((await button(page, 'Scan').boundingBox())!.width).toBeGreaterThan(300);
});

test('a large amount in the editor stays whole at 320 wide, and leaves the line and the room their names', async () => {
  const owner = await signUpOwner(showroom.server.url);
  const line = boxesOfTile(5000, { unitPrice: 9_999_999, nameSnapshot: 'Statuario Gloss', room: 'Master bedroom' });
  const page = await showroom.openAs(owner, { viewport: { width: 320, height: 568 } });
  // Made after signing in, so the link has to fetch it.
  await editQuotation(page, await postQuotation(owner, { lines: [line] }));
  for (const text of ['₹58,99,99,94,100.00', 'Statuario Gloss', 'Master bedroom']) {
    const shown = page.getByText(text, { exact: true }).filter({ visible: true });
    expect({ text, cut: await isCut(shown), oneLine: (await shown.boundingBox())!.height < 30 }).toEqual({
      text,
      cut: false,
      oneLine: true,
    });
  }
});
