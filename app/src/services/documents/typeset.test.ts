import fc from 'fast-check';
import { expect, test } from 'vitest';
import { familiesFor } from './fonts/metrics';
import { html, Markup } from './html';
import { shortenText, widthOf, wrapText } from './typeset';

const FACE = { size: 12, weight: 400 } as const;
const letters = (text: string) => text.normalize('NFC').replace(/\s/g, '');

test('typed text stays text in a page and in an attribute', () => {
  const typed = `Hinge 4" <SS> & 5% 'extra'`;
  const escaped = 'Hinge 4&quot; &lt;SS&gt; &amp; 5% &#39;extra&#39;';
  expect(html`<i title="${typed}">${[typed, null, false, 0, new Markup('<br>')]}</i>`.source).toBe(
    `<i title="${escaped}">${escaped}0<br></i>`,
  );
});

test('wrapping loses no character, and no line is too wide', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aiW9"<,  \n\té₹王😀', 'श्री', 'மு'), maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(text, fc.integer({ min: 40, max: 400 }), (typed, width) => {
      const lines = wrapText(typed, FACE, width);
      expect(letters(lines.join(''))).toBe(letters(typed));
      for (const line of lines) expect(widthOf(line, FACE)).toBeLessThanOrEqual(width + 1e-6);
    }),
    { seed: 1 },
  );
});

test('typed line breaks are kept, with at most one blank line', () => {
  expect(wrapText('\n one \r\ntwo\n\n\n\nthree\u0007\n', FACE, 200)).toEqual(['one', 'two', '', 'three']);
});

test('a word too long for its line is never broken inside a syllable', () => {
  expect(new Set(wrapText('श्री'.repeat(40), FACE, 70).map((line) => line.replaceAll('श्री', '')))).toEqual(new Set(['']));
});

test('only text that does not fit is shortened', () => {
  expect(shortenText('Onyx\nMist', FACE, 200)).toBe('Onyx Mist');
  const short = shortenText('Statuario Gloss 600x1200', FACE, 80);
  expect(short).toMatch(/^Statuario.*…$/);
  expect(widthOf(short, FACE)).toBeLessThanOrEqual(80);
});

test("a script's font is chosen only for text in that script", () => {
  expect(familiesFor('₹450 → José ½" 王')).toEqual(['Inter']);
  expect(familiesFor('પટેલ & முருகன்')).toEqual(['Inter', 'Gujarati', 'Tamil']);
});
