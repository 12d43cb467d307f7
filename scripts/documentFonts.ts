// Cuts Inter down to what documents print, and records the width of every character of every document font.
// Run it after changing a font package: npx tsx scripts/documentFonts.ts
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import { format, resolveConfig } from 'prettier';
import subsetFont from 'subset-font';

type Range = readonly [first: number, last: number];

const LATIN: Range[] = [
  [0x20, 0x7e],
  [0xa0, 0x17f], // accents
  [0x2010, 0x2044], // dashes, quotes, primes
  [0x20a0, 0x20bf], // currencies
  [0x2116, 0x2122], // № and ™
  [0x2150, 0x215e], // fractions
  [0x2190, 0x2193], // arrows
  [0x2212, 0x2212], // minus
  [0x2248, 0x2265], // ≈ ≤ ≥
];
const INTER = ['400Regular', '600SemiBold', '800ExtraBold'];
/** Each script has a block of 128 characters, from Devanagari's on, in this order. */
const SCRIPTS = ['Devanagari', 'Bengali', 'Gurmukhi', 'Gujarati', 'Oriya', 'Tamil', 'Telugu', 'Kannada', 'Malayalam'];
const NOTO = ['400Regular', '700Bold'];
const ASSETS = new URL('../app/assets/fonts/documents/', import.meta.url);
const METRICS = new URL('../app/src/services/documents/fonts/metrics.json', import.meta.url);

function codePoints(ranges: readonly Range[]): number[] {
  return ranges.flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, offset) => first + offset));
}

function packaged(path: string): Promise<Buffer> {
  return readFile(createRequire(import.meta.url).resolve(`@expo-google-fonts/${path}`));
}

/** Runs of characters that the fonts have, each with its widths by weight in hundredths of an em. */
function measure(files: Buffer[], ranges: readonly Range[]): { first: number; widths: number[][] }[] {
  const fonts = files.map((file) => create(file) as Font);
  const runs: number[][] = [];
  for (const code of codePoints(ranges).filter((code) => fonts.every((font) => font.hasGlyphForCodePoint(code)))) {
    if (runs.at(-1)?.at(-1) === code - 1) runs.at(-1)?.push(code);
    else runs.push([code]);
  }
  return runs.map((run) => ({
    first: Math.min(...run),
    widths: fonts.map((font) =>
      run.map((code) => Math.ceil((100 * font.glyphForCodePoint(code).advanceWidth) / font.unitsPerEm)),
    ),
  }));
}

async function cutInter(weight: string): Promise<Buffer> {
  // Contextual alternates are dropped: they would print the x of 600x1200 as a different character from the one typed.
  const options = {
    targetFormat: 'truetype' as const,
    keepFeatures: ['kern', 'tnum'],
    noHinting: true,
    preserveNameIds: [13, 14],
  };
  const font = await subsetFont(
    await packaged(`inter/${weight}/Inter_${weight}.ttf`),
    String.fromCodePoint(...codePoints(LATIN)),
    options,
  );
  await writeFile(new URL(`Inter_${weight}.ttf`, ASSETS), font);
  return font;
}

const metrics: Record<string, unknown> = { Inter: measure(await Promise.all(INTER.map(cutInter)), LATIN) };
for (const [index, script] of SCRIPTS.entries()) {
  const files = NOTO.map((weight) => packaged(`noto-sans-${script.toLowerCase()}/${weight}/NotoSans${script}_${weight}.ttf`));
  const first = 0x900 + index * 0x80;
  metrics[script] = measure(await Promise.all(files), [[first, first + 0x7f]]);
}
await writeFile(METRICS, await format(JSON.stringify(metrics), { ...(await resolveConfig(METRICS)), parser: 'json' }));
