import { advanceOf, type Weight } from './fonts/metrics';

// A phone cannot measure HTML before printing it, so lines are broken here, from the fonts' own widths. Sizes are CSS pixels.

export interface Face {
  size: number;
  weight: Weight;
}

/** A letter with its marks, and in Indian scripts the consonants that a virama joins to it. */
const SYLLABLE = /[^](?:[\u094D\u09CD\u0A4D\u0ACD\u0B4D\u0C4D\u0CCD\u0D4D\u200D]+[^]|[\p{M}\u200C])*/gu;
const UNPRINTABLE = /[\0-\x08\x0E-\x1F\x7F-\x9F\xAD\u200B\uFEFF]/g;
/** Kerning pushes a few pairs of letters apart. */
const KERNING = 1.015;
const SPACES = /[^\S\xA0]+/;

function wordsOf(text: string): string[] {
  return text.normalize('NFC').replace(UNPRINTABLE, '').split(SPACES).filter(Boolean);
}

export function widthOf(text: string, { size, weight }: Face): number {
  return advanceOf(text, weight) * size * KERNING;
}

/** Fills lines with whole pieces. A piece wider than a line gets one to itself. */
function fill(pieces: readonly string[], glue: string, face: Face, width: number): string[] {
  const lines: string[] = [];
  const glueWidth = widthOf(glue, face);
  let used = Infinity;
  for (const piece of pieces) {
    const pieceWidth = widthOf(piece, face);
    const fits = used + glueWidth + pieceWidth <= width;
    lines.push(fits ? lines.pop() + glue + piece : piece);
    used = fits ? used + glueWidth + pieceWidth : pieceWidth;
  }
  return lines;
}

/** Breaks text into lines no wider than `width`. Typed line breaks are kept, and so is one blank line between paragraphs. */
export function wrapText(text: string, face: Face, width: number): string[] {
  const lines = text
    .trim()
    .split(/\r\n?|\n/)
    .flatMap((paragraph) => {
      const pieces = wordsOf(paragraph).flatMap((word) =>
        widthOf(word, face) <= width ? [word] : fill(word.match(SYLLABLE) ?? [], '', face, width),
      );
      return pieces.length > 0 ? fill(pieces, ' ', face, width) : [''];
    });
  return lines.filter((line, index) => line || lines[index - 1]);
}

/** One line, ending in an ellipsis if the text is wider than `width`. */
export function shortenText(text: string, face: Face, width: number): string {
  const line = wordsOf(text).join(' ');
  if (widthOf(line, face) <= width) return line;
  return `${fill(line.match(SYLLABLE) ?? [], '', face, width - widthOf('…', face))[0]?.trimEnd()}…`;
}
