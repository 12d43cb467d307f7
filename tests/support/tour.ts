import type { PurchaseOrder } from '@quotation/domain/records/purchaseOrder';
import type { Page } from 'playwright-core';
import type { DemoShop } from '../../server/src/standIn/demoShop';
import type { StandIn } from '../../server/src/standIn/startStandIn';
import { signIn } from './browser';
import { editorIsOpen, isWide, openLine, openTotals, pickProduct, startQuotation } from './editorSteps';
import { apiClient, signUp } from './server';
import { field, openTab, press, sheet, typeOnceFocused } from './steps';

type Stop = (name: string) => Promise<void>;

async function settle(page: Page): Promise<void> {
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  await page.evaluate('document.fonts.ready');
}

async function tourAccounts(page: Page, { url }: StandIn, stop: Stop): Promise<void> {
  for (const path of ['sign-up', 'reset', 'invite', 'sign-in']) {
    await page.goto(`${url}/app/${path}`);
    await stop(path);
  }
  const newcomer = await signUp(url);
  await field(page, 'E-mail').fill(newcomer.email);
  await page.getByLabel('Password', { exact: true }).fill(newcomer.password);
  await press(page, 'Sign in');
  await field(page, 'Shop name').waitFor();
  await stop('create-shop');
  await field(page, 'Shop name').fill('Test Tiles');
  await press(page, 'Create shop');
  for (const tab of ['Home', 'Catalogue', 'Quotations']) {
    await openTab(page, tab);
    await stop(`empty-${tab.toLowerCase()}`);
  }
  await page.goto(`${url}/app/settings`);
  await press(page, /^Sign out/);
  await field(page, 'E-mail').waitFor();
}

async function tourEditor(page: Page, { url }: StandIn, { flat }: DemoShop, stop: Stop): Promise<void> {
  const wide = isWide(page);
  const closeSheet = (): Promise<void> => press(sheet(page), 'Close');
  await page.goto(`${url}/app/home`);
  await startQuotation(page);
  await press(page, 'Mark sent');
  await stop('editor-refused');
  await press(page, /^Choose a customer/);
  await stop('editor-customer');
  await closeSheet();
  await pickProduct(page, 'Statuario');
  await typeOnceFocused(page, 'Area (sq ft)', '330');
  await stop('editor-picker');

  await page.goto(`${url}/app/quotations/${flat.id}`);
  await press(page, 'Duplicate');
  await editorIsOpen(page);
  await stop('editor');
  await openTotals(page);
  await stop('editor-totals');
  if (!wide) await closeSheet();
  await press(page, 'Preview');
  await page.frameLocator('[role=dialog] iframe').getByText('Living room').first().waitFor();
  await stop('editor-preview');
  await closeSheet();
  const row = await openLine(page, 'Metro White 300x600');
  await stop('editor-line');
  await press(row, 'More for this line');
  await stop('editor-line-details');
  await closeSheet();
  await press(row, 'Measure');
  await stop('editor-measure');
  await closeSheet();

  await page.goto(`${url}/app/quotations`);
  await settle(page);
  await page.context().setOffline(true);
  await page.getByText('Offline, changes will sync').waitFor();
  await stop('offline');
}

/** Walks a new device through every screen of the demo shop, and calls `look` at each. */
export async function tourApp(page: Page, standIn: StandIn, demo: DemoShop, look: Stop): Promise<void> {
  const { url, owner } = standIn;
  const stop: Stop = async (name) => {
    await settle(page);
    await look(name);
  };
  page.on('dialog', (dialog) => void dialog.accept());
  await tourAccounts(page, standIn, stop);
  await signIn(page, url, owner);

  const orders = await apiClient(url, owner.token).get<{ items: PurchaseOrder[] }>('/purchase-orders?order=newest&status=open');
  const product = demo.products[0]?.id;
  const paths = {
    ...Object.fromEntries(
      ['home', 'catalogue', 'scan', 'quotations', 'more', 'customers', 'orders', 'analytics', 'staff', 'settings', 'pending'].map(
        (path) => [path, path],
      ),
    ),
    product: `products/${product}`,
    'product-edit': `edit-product/${product}`,
    tags: `tags/${product}`,
    quotation: `quotations/${demo.flat.id}`,
    customer: `customers/${demo.flat.customerId}`,
    'customer-edit': `edit-customer/${demo.flat.customerId}`,
    order: `orders/${orders.items[0]?.id}`,
    'shop-settings': 'settings/shop',
    'delete-data': 'settings/delete',
  };
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(`${url}/app/${path}`);
    await stop(name);
  }
  await tourEditor(page, standIn, demo, stop);
}
