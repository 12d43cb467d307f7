import type { MakePdf, SharePdf } from './pdf.types';

const DOWNLOAD_MS = 60_000;

export const makePdf: MakePdf = async (html, pageSize, fileName) => {
  const { writePdf } = await import('./htmlToPdf/writePdf');
  const pdf = await writePdf(html, pageSize, fileName.replace(/\.pdf$/, ''));
  return new File([pdf], fileName, { type: pdf.type });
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
