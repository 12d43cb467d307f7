import { newCustomer } from '@quotation/domain/records/customer';
import { newQuotation, type Quotation } from '@quotation/domain/records/quotation';
import { patchedQuotation } from '@quotation/domain/records/quotationPatch';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { ComponentProps } from 'react';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/hooks/useSession';
import { newId } from '@/services/newId';
import { renderInShop, testWriter } from '@/testing/renderInShop';
import { press, SLOW } from '@/testing/steps';
import { QuotationDetailScreen } from './QuotationDetailScreen';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: { JPEG: 'jpeg' } }));

const customer = newCustomer({ id: newId(), name: 'M/s Asha Rao', phone: '98765 43210' }, testWriter);
const TILE = { nameSnapshot: 'Carrara Gloss', unit: 'box', unitPrice: 50, coverageSqftPerBox: 15, areaSqft: 100 } as const;

function fileOf(content: string, folder = 'Other'): File {
  const file = new File(Paths.cache, folder, `${newId()}.tmp`);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

function draft(changes: object = {}, writer = testWriter): Quotation {
  return { ...newQuotation({ id: newId(), customerId: customer.id, lines: [TILE], ...changes }, writer), number: 'TT/27/0042' };
}

function sent(changes?: object, writer = testWriter): Quotation {
  return patchedQuotation(draft(changes, writer), { status: 'sent' }, writer, customer);
}

function open(quotation: Quotation, ...others: Quotation[]) {
  const rows = { customers: [customer], quotations: [quotation, ...others] };
  return renderInShop(QuotationDetailScreen, { params: { id: quotation.id }, rows });
}

const button = (name: string | RegExp) => screen.findByRole('button', { name }, SLOW);
const sharedFile = async () => {
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), SLOW);
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
};

beforeEach(() => {
  jest.clearAllMocks();
  const font = { downloaded: true, localUri: fileOf('font').uri, downloadAsync: async () => font };
  jest.spyOn(Asset, 'fromModule').mockReturnValue(font as never);
  // The file holds the HTML that it was rendered from.
  jest
    .mocked(printToFileAsync)
    .mockImplementation(async (options) => ({ uri: fileOf(options!.html!, 'Print').uri, numberOfPages: 1 }));
  jest.mocked(shareAsync).mockResolvedValue();
});

test('Mark sent renders A4, renames the file, shares it, and does not wait for the share sheet', async () => {
  jest.mocked(shareAsync).mockReturnValue(new Promise(() => undefined));
  const quotation = draft();
  const { store } = await open(quotation);
  await press('Mark sent');

  const file = await sharedFile();
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842, textZoom: 100 }));
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(decodeURIComponent(file.uri)).toMatch(/\/TT-27-0042 M-s Asha Rao\.pdf$/);
  const html = await file.text();
  for (const part of ['TT/27/0042', '100 sq ft → 7 boxes', '₹413.00', `base64,${btoa('font')}`]) expect(html).toContain(part);
  expect(html).not.toMatch(/DRAFT|(https?|file):/);
  expect(store.row('quotations', quotation.id)?.status).toBe('sent');
  await button('Share again');
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('a PDF that fails leaves a draft and says so, and a second try sends it', async () => {
  jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('No space left'));
  const quotation = draft();
  const { store } = await open(quotation);
  await press('Mark sent');
  await screen.findByText(/The PDF could not be made \(No space left\)/, {}, SLOW);
  expect(store.row('quotations', quotation.id)?.status).toBe('draft');
  expect(shareAsync).not.toHaveBeenCalled();

  await press('Mark sent');
  await sharedFile();
  expect(store.row('quotations', quotation.id)?.status).toBe('sent');
});

test('a share sheet that fails leaves it sent, and Share again replaces the file', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));
  await open(draft());
  await press('Mark sent');
  await screen.findByText(/The share sheet did not open/, {}, SLOW);
  await press('Share again');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2), SLOW);
  expect((await sharedFile()).exists).toBe(true);
});

test('offline with no number it prints "Pending number", embeds queued photos, shrinks a heavy one and counts the missing', async () => {
  const resize = jest.fn();
  const image = { width: 100, height: 400, saveAsync: async () => ({ uri: fileOf('shrunk').uri }) };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ resize, renderAsync: async () => image } as never);
  const quotation = { ...draft(), number: null };
  const { store } = await open(quotation);
  await act(async () => {
    const queued = (thumb: string) => store.photos.add({ fullUri: fileOf('full').uri, thumbUri: fileOf(thumb).uri });
    const paths = [await queued('light'), await queued('x'.repeat(300_000)), `${newId()}.jpg`];
    await store.update('quotations', quotation.id, { lines: paths.map((photoPath) => ({ ...TILE, photoPath })) });
  });
  await screen.findByText('Items (3)');
  await press('Mark sent');

  const file = await sharedFile();
  const html = await file.text();
  expect(decodeURIComponent(file.uri)).toContain(`/Quotation ${quotation.id.slice(0, 4).toUpperCase()}-`);
  for (const part of ['Pending number', `base64,${btoa('light')}"`, `base64,${btoa('shrunk')}"`, 'No photo'])
    expect(html).toContain(part);
  expect(resize).toHaveBeenCalledWith({ height: 320 });
  await screen.findByText('1 photo is missing, and has a placeholder');
});

test('signing out removes the shared PDFs from the phone', async () => {
  function SignOutBeside(props: ComponentProps<typeof QuotationDetailScreen>) {
    const { signOut } = useSession();
    return (
      <>
        <QuotationDetailScreen {...props} />
        <Button title="Sign out" onPress={signOut} />
      </>
    );
  }
  const quotation = sent();
  await renderInShop(SignOutBeside, { params: { id: quotation.id }, rows: { quotations: [quotation] } });
  await press('Share again');
  const file = await sharedFile();
  expect(file.exists).toBe(true);
  await press('Sign out');
  await waitFor(() => expect(file.exists).toBe(false), SLOW);
});

test('an incomplete draft is refused before anything is rendered', async () => {
  await open(draft({ customerId: null }));
  await press('Mark sent');
  await screen.findByText('Choose a customer before sending', {}, SLOW);
  expect(printToFileAsync).not.toHaveBeenCalled();
});

test('Print hands the same PDF to the dialog; closing the dialog is no error, and a failure is', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error('Closed'), { code: 'ERR_PRINT_INCOMPLETE' }));
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('No printer service'));
  await open(sent());
  await press('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalled(), SLOW);
  expect(await new File(jest.mocked(printAsync).mock.lastCall![0].uri!).text()).toContain('Carrara Gloss');
  await act(async () => undefined);
  expect(screen.queryByRole('alert')).toBeNull();
  await press('Print');
  await screen.findByText(/No printer service/, {}, SLOW);
});

test('the preview shows the pages marked Draft, and writes nothing', async () => {
  const { store } = await open(draft());
  await press(/Preview the PDF/);
  const { source } = (await screen.findByLabelText('Pages of the quotation', {}, SLOW)).props;
  expect(source.html).toMatch(/name="viewport".*DRAFT.*Carrara Gloss/s);
  expect(store.status().waiting).toBe(0);
});

test('Accept asks first, and then one purchase order can be made', async () => {
  const { went } = await open(sent());
  await press('Accept');
  await press('Mark accepted');
  await press('Create purchase order');
  await button('Open the order');
  expect(await button('Create purchase order')).toBeDisabled();
  expect(went).toMatchObject([{ payload: { name: 'PurchaseOrder' } }]);
  screen.getByText('Accepted by owner@example.com');
});

test('an expired quotation can no longer be answered', async () => {
  await open(sent({ validUntil: '2020-01-02' }, { ...testWriter, now: '2020-01-01T05:00:00.000Z' }));
  await button('Duplicate');
  screen.getByText('03 Jan 2020, 12:00 am');
  expect(screen.queryByRole('button', { name: /Accept|Reject|Edit/ })).toBeNull();
});

test('two quotations printed with one QR code lead to each other', async () => {
  const first = sent();
  const second = { ...sent({ printedAsId: first.id, discountPct: 10 }), number: 'QT-0043' };
  const { went } = await open(first, second);
  await press('Open QT-0043, ₹371.70');
  expect(went).toMatchObject([{ payload: { name: 'Quotation', params: { id: second.id } } }]);
  screen.unmount();
  await open(second, first);
  await button('Open TT/27/0042, ₹413.00');
});
