import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { MakePdf, SharePdf } from './pdf.types';
import { dialogsClosed, printFolder, printToCache } from './print';

export const makePdf: MakePdf = async ({ html, pageSize, fileName }) => {
  // expo-print names its file with a UUID, and the share sheet shows that name to the customer.
  const named = new File(printFolder(), fileName);
  await new File(await printToCache(html, pageSize)).move(named, { overwrite: true });
  return { uri: named.uri };
};

export const sharePdf: SharePdf = async (file) => {
  await dialogsClosed();
  await shareAsync((file as { uri: string }).uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  return 'done';
};
