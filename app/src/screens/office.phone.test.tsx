import type { Analytics } from '@quotation/domain/api';
import { newCustomer } from '@quotation/domain/records/customer';
import { newPurchaseOrder } from '@quotation/domain/records/purchaseOrder';
import { newQuotation, type Quotation } from '@quotation/domain/records/quotation';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { newId } from '@/services/newId';
import type { DeviceStore } from '@/services/sync/DeviceStore';
import { renderInShop, testWriter } from '@/testing/renderInShop';
import { press, type } from '@/testing/steps';
import { AnalyticsScreen } from './analytics/AnalyticsScreen';
import { CustomerEditScreen } from './customers/CustomerEditScreen';
import { CustomerListScreen } from './customers/CustomerListScreen';
import { CustomerScreen } from './customers/CustomerScreen';
import { HomeScreen } from './home/HomeScreen';
import { MoreScreen } from './more/MoreScreen';
import { PurchaseOrderListScreen } from './orders/PurchaseOrderListScreen';
import { PurchaseOrderScreen } from './orders/PurchaseOrderScreen';
import { DeleteDataScreen } from './settings/DeleteDataScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { ShopSettingsScreen } from './settings/ShopSettingsScreen';
import { StaffScreen } from './staff/StaffScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const asha = newCustomer({ id: newId(), name: 'Asha Rao', phone: '98765 43210' }, testWriter);
const dev = newCustomer({ id: newId(), name: 'dev Patel' }, testWriter);
const lines = [{ nameSnapshot: 'Carrara Gloss', unit: 'box', unitPrice: 100, qty: 10 } as const];
const draft = newQuotation({ id: newId(), customerId: asha.id, lines }, testWriter);
const accepted: Quotation = { ...draft, number: 'QT-0002', status: 'accepted', customerSnapshot: asha };
const old = { ...newQuotation({ id: newId(), createdAt: '2020-01-01T06:00:00.000Z', lines }, testWriter), number: 'QT-0001' };
const order = { ...newPurchaseOrder({ id: newId(), quotationId: accepted.id }, accepted, testWriter), number: 'PO-0001' };
const rows = { customers: [dev, asha], quotations: [old, accepted], 'purchase-orders': [order] };

const texts = (pattern: RegExp) => screen.queryAllByText(pattern).map((text) => text.props.children);

test("Home counts today's quotations and open orders, and offers the step that is missing", async () => {
  const { went } = await renderInShop(HomeScreen, { rows });
  for (const name of ['Quotations today', 'Open orders']) within(screen.getByRole('button', { name })).getByText('1');
  expect(texts(/^QT-/)).toEqual(['QT-0002', 'QT-0001']);
  expect(screen.queryByText('Add a customer')).toBeNull();
  await press(/Add your first product/);
  expect(went).toMatchObject([{ payload: { name: 'ProductEdit' } }]);
});

test.each([
  ['owner', MoreScreen, 'Staff', 1],
  ['sales', MoreScreen, 'Staff', 0],
  ['owner', SettingsScreen, 'Shop settings', 1],
  ['sales', SettingsScreen, 'Shop settings', 0],
  ['sales', StaffScreen, 'Not allowed for your role', 1],
  ['sales', ShopSettingsScreen, 'Not allowed for your role', 1],
  ['owner', DeleteDataScreen, 'To confirm, type: Test Tiles', 1],
  ['sales', DeleteDataScreen, 'To confirm, type: Test Tiles', 0],
] as const)('what the %s role is shown, case %#', async (role, Screen, text, count) => {
  await renderInShop(Screen, { role });
  expect(screen.queryAllByText(text)).toHaveLength(count);
});

test('customers are listed by name whatever its case, and found by phone', async () => {
  await renderInShop(CustomerListScreen, { rows });
  await waitFor(() => expect(texts(/Rao|Patel/)).toEqual(['Asha Rao', 'dev Patel']));
  await type('Search customers', '9876543210');
  expect(texts(/Rao|Patel/)).toEqual(['Asha Rao']);
});

test("a customer's page has their own quotations and orders", async () => {
  await renderInShop(CustomerScreen, { rows, params: { id: asha.id } });
  await waitFor(() => expect(texts(/^(QT|PO)-/)).toEqual(['QT-0002']));
  await press('Purchase orders', 'radio');
  await waitFor(() => expect(texts(/^(QT|PO)-/)).toEqual(['PO-0001']));
});

test('a customer and the shop are edited offline', async () => {
  const customers = await renderInShop(CustomerEditScreen, { rows, params: { id: asha.id } });
  await type('Site address', '12 Lake Road');
  await press('Save');
  await waitFor(() =>
    expect(customers.store.row('customers', asha.id)).toMatchObject({ name: 'Asha Rao', address: '12 Lake Road' }),
  );
  screen.unmount();

  const { store } = await renderInShop(ShopSettingsScreen);
  await type('Valid for', '');
  await press('Save');
  await screen.findByText('Validity is required');
  await type('Valid for', '30');
  await press('Save');
  await waitFor(() => expect(store.rows('shops')).toMatchObject([{ validityDays: 30, taxPct: 18 }]));
});

test('orders are filtered by status', async () => {
  await renderInShop(PurchaseOrderListScreen, { rows });
  await screen.findByText('Balance ₹1,180.00');
  await press('Closed 0', 'radio');
  await screen.findByText('No closed orders');
});

test('an order takes an advance and is confirmed', async () => {
  const { store } = await renderInShop(PurchaseOrderScreen, { rows, params: { id: order.id } });
  await screen.findByText('Carrara Gloss');
  await press('Set advance and delivery');
  await type('Advance', '1,000');
  screen.getByText('Leaves ₹180.00 to pay');
  await press('Save');
  await within(screen.getByLabelText('Payment and delivery')).findByText('₹180.00');
  await press('Confirm order');
  await screen.findByText('Confirm this order?');
  await press('Confirm order');
  await screen.findByText('Mark delivered');
  expect(store.row('purchase-orders', order.id)).toMatchObject({ status: 'confirmed', advance: 1000 });
});

test('Analytics says that it needs the server, and then draws the chart and its figures', async () => {
  const { store } = await renderInShop(AnalyticsScreen);
  await screen.findByText('Analytics needs a connection');
  const revenueByDay = [0, 150_000, 0].map((revenue, day) => ({ date: `2027-01-0${day + 1}`, revenue }));
  const figures: Analytics = {
    quotationCount: 3,
    quotationValue: 9,
    conversionPct: 33.33,
    revenueByDay,
    topProducts: [],
    topCustomers: [],
  };
  jest.spyOn((store as DeviceStore).api.analytics, 'read').mockResolvedValue(figures);
  await press('Try again');
  await screen.findByText('33.33%');
  fireEvent(screen.getByLabelText(/best day was 02 Jan 2027/), 'layout', { nativeEvent: { layout: { width: 340 } } });
  await screen.findByText('1.5L');
  await press('Show the figures');
  screen.getByText('02 Jan 2027');
});

test('an invite link goes to the clipboard and the share sheet', async () => {
  const { store } = await renderInShop(StaffScreen);
  screen.getByText('Inviting and removing need a connection.');
  const inviteUrl = 'https://localhost/app/invite#token=abc';
  const invited = { ...store.rows('members')[0]!, status: 'invited', inviteToken: 'abc', inviteUrl, sendsMail: true } as const;
  jest.spyOn((store as DeviceStore).api.members, 'invite').mockResolvedValue(invited);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await type('E-mail', 'kiran@example.com');
  await press('Invite');
  await screen.findByText(inviteUrl);
  await press('Copy link');
  await press('Share');
  expect(setStringAsync).toHaveBeenCalledWith(inviteUrl);
  expect(share).toHaveBeenCalledWith({ message: `Join Test Tiles to make quotations: ${inviteUrl}` });
});
