import { expect, test } from 'vitest';
import { addLine, chooseCustomer, startQuotation } from '../support/editorSteps';
import { answerDialog, button, fillIn, seeText } from '../support/officeSteps';
import { addProduct } from '../support/offlineSteps';
import { pdfImages, pdfText } from '../support/pdf';
import { downloadBy, plainJpeg } from '../support/quotationSamples';
import { apiClient, PASSWORD } from '../support/server';
import { setUpShowroom } from '../support/showroom';

const showroom = setUpShowroom();

test('a new owner goes from signing up to a delivered order, through the screens alone', async () => {
  const email = 'first.owner@example.com';
  const page = await showroom.open();
  await button(page, 'Create an account').click();
  await button(page, 'Sign up').waitFor();
  await fillIn(page, { 'E-mail': email, Password: PASSWORD });
  await button(page, 'Sign up').click();
  await fillIn(page, { 'Shop name': 'Test Tiles', 'Default tax': '18' });
  await button(page, 'Create shop').click();

  await addProduct(page, { Name: 'Carrara Gloss', Price: '50', 'Coverage per box': '15' }, await plainJpeg('teal'));
  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, /^Add a customer/).click();
  await fillIn(page, { Name: 'Asha Rao', Phone: '98765 43210' });
  await button(page, 'Save').click();

  await startQuotation(page);
  await chooseCustomer(page, 'Asha Rao');
  await addLine(page, 'Carrara Gloss', '100');
  const { pdf } = await downloadBy(page, 'Mark sent');
  for (const words of ['Test Tiles', 'Asha Rao', '100 sq ft → 7 boxes', 'Total ₹413.00']) expect(pdfText(pdf)).toContain(words);
  expect(pdfImages(pdf)).toHaveLength(1);

  await button(page, 'Accept').click();
  await answerDialog(page, 'Mark accepted');
  await button(page, 'Create purchase order').click();
  for (const [step, status] of Object.entries({ 'Confirm order': 'Confirmed', 'Mark delivered': 'Delivered' })) {
    await button(page, step).click();
    await answerDialog(page, step);
    await seeText(page.getByRole('group', { name: 'Order number and status' }), status);
  }

  const { url } = showroom.server;
  const { token } = await apiClient(url).post<{ token: string }>('/auth/login', { email, password: PASSWORD });
  await expect
    .poll(() => apiClient(url, token).get('/purchase-orders'))
    .toMatchObject({ items: [{ number: 'PO-0001', status: 'delivered', total: 413, lines: [{ qty: 7 }] }] });
});
