import { expect, test } from 'vitest';
import { addProduct } from '../support/catalogueSteps';
import { addLine, chooseCustomer, startQuotation } from '../support/editorSteps';
import { pdfImages, pdfText } from '../support/pdf';
import { downloadBy } from '../support/quotationSamples';
import { apiClient, PASSWORD } from '../support/server';
import { plainJpeg } from '../support/shopSamples';
import { setUpShowroom } from '../support/showroom';
import { answerDialog, button, fillIn, openTab, press, seeText } from '../support/steps';

const showroom = setUpShowroom();

test('a new owner goes from signing up to a delivered order, through the screens alone', async () => {
  const email = 'first.owner@example.com';
  const page = await showroom.open();
  await press(page, 'Create an account');
  await button(page, 'Sign up').waitFor();
  await fillIn(page, { 'E-mail': email, Password: PASSWORD });
  await press(page, 'Sign up');
  await fillIn(page, { 'Shop name': 'Test Tiles', 'Default tax': '18' });
  await press(page, 'Create shop');

  await addProduct(page, { Name: 'Carrara Gloss', Price: '50', 'Coverage per box': '15' }, await plainJpeg(600, 600, 'teal'));
  await openTab(page, 'Home');
  await press(page, /^Add a customer/);
  await fillIn(page, { Name: 'Asha Rao', Phone: '98765 43210' });
  await press(page, 'Save');

  await startQuotation(page);
  await chooseCustomer(page, 'Asha Rao');
  await addLine(page, 'Carrara Gloss', '100');
  const { pdf } = await downloadBy(page, 'Mark sent');
  for (const words of ['Test Tiles', 'Asha Rao', '100 sq ft → 7 boxes', 'Total ₹413.00']) expect(pdfText(pdf)).toContain(words);
  expect(pdfImages(pdf)).toHaveLength(1);

  await press(page, 'Accept');
  await answerDialog(page, 'Mark accepted');
  await press(page, 'Create purchase order');
  for (const [step, status] of Object.entries({ 'Confirm order': 'Confirmed', 'Mark delivered': 'Delivered' })) {
    await press(page, step);
    await answerDialog(page, step);
    await seeText(page.getByRole('group', { name: 'Order number and status' }), status);
  }

  const { url } = showroom.server;
  const { token } = await apiClient(url).post<{ token: string }>('/auth/login', { email, password: PASSWORD });
  await expect
    .poll(() => apiClient(url, token).get('/purchase-orders'))
    .toMatchObject({ items: [{ number: 'PO-0001', status: 'delivered', total: 413, lines: [{ qty: 7 }] }] });
});
