import { newCustomer } from '@quotation/domain/records/customer';
import { tagPayload } from '@quotation/domain/qr';
import { newProduct } from '@quotation/domain/records/product';
import { newQuotation } from '@quotation/domain/records/quotation';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Modal } from 'react-native';
import { newId } from '@/services/newId';
import { renderInShop, testWriter } from '@/testing/renderInShop';
import { press, type } from '@/testing/steps';
import { EditorScreen } from './EditorScreen';

const mockDrawn: string[] = [];
const mockCamera: { scan?: (payload: string) => void } = {};

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn(async () => undefined) }));
jest.mock('@/components/scan/Viewfinder', () => ({ Viewfinder: ({ onScan }) => ((mockCamera.scan = onScan), null) }));
// Every word on the screen goes through Txt, so this lists what a change redraws.
jest.mock('@/components/ui/Txt', () => {
  const { Txt } = jest.requireActual('@/components/ui/Txt');
  return { Txt: (props) => (mockDrawn.push(String(props.children)), Txt(props)) };
});

const tile = newProduct({ id: newId(), name: 'Carrara Gloss', price: 50, coverageSqftPerBox: 15 }, testWriter);
const tap = newProduct({ id: newId(), name: 'Basin tap', price: 900 }, testWriter);
const customer = newCustomer({ id: newId(), name: 'Asha Rao' }, testWriter);
const settled = (event: () => void) => act(async () => event());
const openBlank = () =>
  renderInShop(EditorScreen, { params: { id: newId() }, rows: { products: [tile, tap], customers: [customer] } });

test('a tile is picked, priced from its area and saved as a draft with no network', async () => {
  const { store, went } = await openBlank();
  await press('Mark sent');
  await screen.findByText('Choose a customer before sending');
  await press('Choose a customer');
  await press(/Asha Rao/);
  await press('Add products');
  await press(/Carrara Gloss/);
  expect(screen.getByLabelText('Area (sq ft)').props.inputMode).toBe('decimal');
  await type('Area (sq ft)', '100');
  await press('Done');
  screen.getByText('100 sq ft → 7 boxes, 105 sq ft');
  screen.getByText('₹413.00');
  expect(screen.queryByText('Choose a customer before sending')).toBeNull();

  await press('Save draft');
  await waitFor(() => expect(went).toMatchObject([{ type: 'REPLACE', payload: { name: 'Quotation' } }]));
  expect(store.rows('quotations')).toMatchObject([{ status: 'draft', customerId: customer.id, total: 413 }]);
  expect(await store.notes.entries('')).toEqual([]);
});

test("the phone's back button closes one sheet at a time, and loses nothing", async () => {
  await openBlank();
  await press('Add products');
  await press(/Carrara Gloss/);
  await press('Measure');
  await type('Length in feet', '10');
  await type('Width in feet', '9');
  const back = () => settled(() => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
  await back();
  expect(screen.getByLabelText('Area (sq ft)').props.value).toBe('90');
  await back();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  screen.getByText('90 sq ft → 6 boxes, 90 sq ft');
});

test('one scan after another adds its line with no tap and is felt, and so is a refused one', async () => {
  await openBlank();
  await press('Scan tags');
  await settled(() => mockCamera.scan!(tagPayload(testWriter.shop.id, { kind: 'product', id: tile.id })));
  await screen.findByLabelText('Area (sq ft)');
  await settled(() => mockCamera.scan!(tagPayload(testWriter.shop.id, { kind: 'product', id: tap.id })));
  await screen.findByLabelText('Quantity');
  await settled(() => mockCamera.scan!(tagPayload(newId(), { kind: 'product', id: tile.id })));
  await screen.findByText('Not a tag from this shop');
  expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([['success'], ['success'], ['error']]);
});

test("a refused save opens the sheet that holds the field, with the store's own message", async () => {
  const { store } = await openBlank();
  await press('Add products');
  await press(/Basin tap/);
  await press('More for this line');
  await type('Note on this line', 'x'.repeat(4001));
  await press('Done');
  await press('Done');
  await press('Save draft');
  expect((await screen.findByLabelText('Note on this line')).props['aria-invalid']).toBe(true);
  within(screen.UNSAFE_getByType(Modal)).getByRole('alert', { name: 'Note can have at most 4,000 characters' });
  expect(store.rows('quotations')).toEqual([]);
});

test('Duplicate leaves the original as it was', async () => {
  const { store } = await openBlank();
  await type('Notes', 'Glossy');
  await press('Duplicate or discard');
  await press(/Try another choice/);
  await screen.findByText('You are now in the duplicate');
  await type('Notes', 'Matt');
  const notes = (await store.notes.entries('editor/copy/')).map(([, text]) => JSON.parse(text).copy.notes);
  expect(notes.sort()).toEqual(['Glossy', 'Matt']);
});

test("closing a new customer's half-filled form asks first", async () => {
  await openBlank();
  await press('Choose a customer');
  await press(/Add a new customer/);
  await type('Name', 'Meera');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByLabelText('Name').props.value).toBe('Meera');
});

test('a failed write to the device is shown until it succeeds', async () => {
  await openBlank();
  await screen.findByLabelText('Notes');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));
  await type('Notes', 'Deliver on Monday');
  await screen.findByText(/Your latest changes are not stored yet/);
  await press('Try again');
  await waitFor(() => expect(screen.queryByText(/not stored yet/)).toBeNull());
});

test('with 200 lines, a keystroke redraws its own row and the totals, and nothing else', async () => {
  const lines = Array.from({ length: 200 }, (_, index) => ({
    nameSnapshot: `Tile ${index}`,
    room: `Room ${index % 10}`,
    unit: 'box' as const,
    unitPrice: 50,
    qty: 1,
  }));
  const draft = newQuotation({ id: newId(), lines }, testWriter);
  await renderInShop(EditorScreen, { params: { id: draft.id }, rows: { quotations: [draft] } });
  fireEvent.press(await screen.findByText('Tile 199', {}, { timeout: 30_000 }));
  await type('Quantity', '2');
  const quantity = screen.getByLabelText('Quantity');
  mockDrawn.length = 0;
  await settled(() => fireEvent.changeText(quantity, '21'));
  expect(
    mockDrawn.filter((text) => /^(Tile|Room) |^(Choose a customer|Notes|Save draft|Add products)/.test(text)).sort(),
  ).toEqual(['Tile 199']);
  expect(mockDrawn).toEqual(expect.arrayContaining(['₹1,050.00', '₹2,000.00', '₹12,980.00']));
  expect(mockDrawn.length).toBeLessThan(25);
});
