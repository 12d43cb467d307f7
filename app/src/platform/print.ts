import { Directory, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { ForgetPrinted, PageSize, PrintHtml } from './print.types';

/** iOS reports a closed print dialog as this error. */
const DISMISSED = 'ERR_PRINT_INCOMPLETE';

const IOS_CLOSING_MS = 300;

/** iOS takes a system sheet away with the dialog that it was opened over, so one that is closing must be gone first. */
export async function dialogsClosed(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_CLOSING_MS));
}

/** The `file:` URI of a PDF in the cache. Left alone, expo-print uses US Letter and Android's text size setting. */
export async function printToCache(html: string, { width, height }: PageSize): Promise<string> {
  const { uri } = await printToFileAsync({
    html,
    width,
    height,
    textZoom: 100,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
  });
  return uri;
}

export const printHtml: PrintHtml = async (html, pageSize) => {
  // Given HTML, Android's dialog would lay it out again for the printer's paper and the user's text size.
  const uri = await printToCache(html, pageSize);
  await dialogsClosed();
  await printAsync({ uri }).catch((error: { code?: string }) => {
    if (error.code !== DISMISSED) throw error;
  });
};

/** Where expo-print writes its files. */
export function printFolder(): Directory {
  return new Directory(Paths.cache, 'Print');
}

export const forgetPrinted: ForgetPrinted = () => {
  if (printFolder().exists) printFolder().delete();
};
