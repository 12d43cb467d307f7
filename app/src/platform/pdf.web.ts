import type { MakePdf, SharePdf } from './pdf.types';

const DOWNLOAD_MS = 60_000;

export const makePdf: MakePdf = async (source) => {
  const { writePdf } = await import('./htmlToPdf/writePdf');
  return new File([await writePdf(source)], source.fileName, { type: 'application/pdf' });
};

function download(file: File): 'downloaded' {
  const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(file), download: file.name });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS);
  return 'downloaded';
}

export const sharePdf: SharePdf = async (pdf) => {
  const files: [File] = [pdf as File];
  if (!navigator.canShare?.({ files })) return download(...files);
  const tapIsFresh = navigator.userActivation?.isActive;
  try {
    await navigator.share({ files });
    return 'done';
  } catch (error) {
    const { name } = error as DOMException;
    if (name === 'AbortError') return 'done';
    // A refusal right after a tap is the browser's policy, and another tap would fare no better.
    return name === 'NotAllowedError' && !tapIsFresh ? 'needsTap' : download(...files);
  }
};
