import { paintDeviceText } from './deviceText';
import type { EmbeddedFace } from './faces';
import type { Look } from './look';
import type { Sheet } from './sheet';

/** Part of a line in one font. With no face, the device's own fonts draw it. */
interface Run {
  start: number;
  text: string;
  face: EmbeddedFace | undefined;
}

function runsOf(line: string, faces: EmbeddedFace[]): Run[] {
  const [main] = faces;
  const trimmed = line.trim();
  if (main?.covers.test(trimmed)) return [{ start: line.indexOf(trimmed), text: trimmed, face: main }];
  // Each word and number by itself, since the browser reorders them around text that reads from the right.
  const runs: Run[] = [];
  for (const { segment, index } of new Intl.Segmenter().segment(line)) {
    if (!segment.trim()) continue;
    const face = faces.find(({ covers }) => covers.test(segment));
    const last = runs.at(-1);
    const adjoins = last && last.start + last.text.length === index && /\d$/.test(last.text) === /\d/.test(segment);
    if (adjoins && last.face === face) last.text += segment;
    else runs.push({ start: index, text: segment, face });
  }
  return runs;
}

/** Shaping reorders and joins letters. This records them as typed, for whoever copies or searches the text. */
function withActualText(pdf: PDFKit.PDFDocument, text: string, draw: () => void): void {
  const { addContent } = pdf;
  const hex = text.replace(/[^]/g, (unit) => unit.charCodeAt(0).toString(16).padStart(4, '0'));
  // Readers place the text wrongly unless the mark is inside the text object, where pdfkit has no way to put it.
  const marked: Record<string, string> = { BT: `BT /Span <</ActualText <FEFF${hex}>>> BDC`, ET: 'EMC ET' };
  pdf.addContent = (content: string) => addContent.call(pdf, marked[content] ?? content);
  draw();
  pdf.addContent = addContent;
}

/** One line of text, where the browser put it. */
export function paintLine(sheet: Sheet, node: Text, { ink, font }: Look): void {
  const { pdf, view } = sheet;
  const { size, weight } = font;
  const faces = sheet.faces.filter(({ lightest, heaviest }) => lightest <= weight && weight <= heaviest);
  const [main] = faces;
  if (!main || !ink) return;
  const options: PDFKit.Mixins.TextOptions = {
    lineBreak: false,
    baseline: 'alphabetic',
    characterSpacing: font.spacing,
    features: font.tabular ? ['tnum'] : undefined,
  };
  const range = view.document.createRange();
  pdf.fillColor(ink.rgb).fontSize(size);
  for (const { start, text, face } of runsOf(node.data, faces)) {
    range.setStart(node, start);
    range.setEnd(node, start + text.length);
    const box = range.getBoundingClientRect();
    const baseline = box.y + Math.round((size * main.font.ascent) / main.font.unitsPerEm);
    const write = (shown: string): void => void pdf.font((face ?? main).font as never).text(shown, box.x, baseline, options);
    if (face === main) write(text);
    else withActualText(pdf, text, () => write(face ? text : '\xA0'));
    if (!face) paintDeviceText(sheet, text, box, baseline, view.getComputedStyle(node.parentElement as Element));
  }
}
