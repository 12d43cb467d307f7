import metrics from './metrics.json';

export type Family = keyof typeof metrics;

export const WEIGHTS = [400, 600, 800] as const;
export type Weight = (typeof WEIGHTS)[number];

interface Character {
  family: Family;
  /** In hundredths of an em, for each of the family's files. */
  widths: number[];
}

const characters = new Map<number, Character>();
for (const family of Object.keys(metrics) as Family[]) {
  for (const { first, widths } of metrics[family]) {
    widths[0]?.forEach((_, offset) => characters.set(first + offset, { family, widths: widths.map((row) => row[offset] ?? 0) }));
  }
}

/** The device's own fonts draw what ours lack. Few letters are wider than this, and no emoji is much wider. */
const UNKNOWN_EM = 1.05;
const EMOJI_EM = 1.3;
const FIRST_SYMBOL = 0x2600;

/** The script fonts have two files, and their bold serves both of the heavier weights. */
export function fileIndex(weight: Weight, fileCount: number): number {
  return Math.min(WEIGHTS.indexOf(weight), fileCount - 1);
}

/** In ems. It ignores kerning and conjuncts, which nearly always make text narrower. */
export function advanceOf(text: string, weight: Weight): number {
  let ems = 0;
  for (const character of text) {
    const code = character.codePointAt(0) ?? 0;
    const widths = characters.get(code)?.widths;
    if (widths) ems += (widths[fileIndex(weight, widths.length)] ?? 0) / 100;
    else ems += code >= FIRST_SYMBOL ? EMOJI_EM : UNKNOWN_EM;
  }
  return ems;
}

/** Inter, and the fonts of the Indian scripts that the text uses. */
export function familiesFor(text: string): Family[] {
  const used = (text.match(/[^\0-~]/g) ?? []).flatMap((character) => characters.get(character.charCodeAt(0))?.family ?? []);
  return [...new Set<Family>(['Inter', ...used])];
}

/** The characters that a family is used for, as CSS writes them. */
export function unicodeRange(family: Family): string {
  const hex = (code: number): string => code.toString(16);
  const ranges = metrics[family].map(({ first, widths }) => `U+${hex(first)}-${hex(first + (widths[0]?.length ?? 1) - 1)}`);
  // Joiners choose between the forms of a conjunct, so the script's font must see them.
  return [...ranges, ...(family === 'Inter' ? [] : ['U+200c-200d'])].join(',');
}
