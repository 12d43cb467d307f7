import { addDays } from '@quotation/domain/calendar';
import { shortReference } from '@quotation/domain/numbering';
import { newCustomer } from '@quotation/domain/records/customer';
import { newQuotation, type Quotation } from '@quotation/domain/records/quotation';
import { dayOf } from '@quotation/domain/shopTime';
import { fireEvent, screen } from '@testing-library/react-native';
import { newId } from '@/services/newId';
import { renderInShop, testWriter } from '@/testing/renderInShop';
import { QuotationListScreen } from './QuotationListScreen';

const today = dayOf(testWriter.now, testWriter.shop.timeZone);
const asha = newCustomer({ id: newId(), name: 'Asha Rao', phone: '98765 43210' }, testWriter);
const dev = newCustomer({ id: newId(), name: 'Dev Patel' }, testWriter);

function quotation(day: number, fields: Partial<Quotation>): Quotation {
  return { ...newQuotation({ id: newId(), createdAt: `2020-01-0${day}T06:00:00.000Z` }, testWriter), ...fields };
}

const quotations = [
  quotation(1, { number: 'QT-0001', status: 'sent', customerId: asha.id, validUntil: addDays(today, -1) }),
  quotation(3, { number: null }),
  quotation(2, { number: 'QT-0002', status: 'sent', customerId: dev.id, validUntil: addDays(today, 1) }),
];
const listed = () => screen.queryAllByText(/^(QT-\d+|Pending number)$/).map((text) => text.props.children);

test('the list is newest first, counts and filters by status as of today, and marks what is about to expire', async () => {
  const { went } = await renderInShop(QuotationListScreen, { rows: { customers: [asha, dev], quotations } });
  await screen.findByText('Expires tomorrow');
  expect(listed()).toEqual(['Pending number', 'QT-0002', 'QT-0001']);
  for (const name of ['All 3', 'Draft 1', 'Sent 1', 'Accepted 0']) screen.getByRole('radio', { name });
  fireEvent.press(screen.getByRole('radio', { name: 'Expired 1' }));
  expect(listed()).toEqual(['QT-0001']);
  fireEvent.press(screen.getByText('Asha Rao'));
  expect(went).toMatchObject([{ payload: { name: 'Quotation', params: { id: quotations[0]!.id } } }]);
});

test.each([
  ['qt-0002', ['QT-0002']],
  [shortReference(quotations[1]!.id), ['Pending number']],
  [' PATEL ', ['QT-0002']],
  ['+91 98765-43210', ['QT-0001']],
  ['nobody', []],
])('searching for "%s"', async (query, expected) => {
  await renderInShop(QuotationListScreen, { rows: { customers: [asha, dev], quotations } });
  fireEvent.changeText(await screen.findByLabelText('Search quotations'), query);
  expect(listed()).toEqual(expected);
  screen.getByRole('radio', { name: `All ${expected.length}` });
});

test('a draft opens in the editor', async () => {
  const { went } = await renderInShop(QuotationListScreen, { rows: { quotations } });
  fireEvent.press(await screen.findByText('Pending number'));
  expect(went).toMatchObject([{ payload: { name: 'Editor', params: { id: quotations[1]!.id } } }]);
});
