import { assetBase64 } from '@/platform/assetBase64';
import { Markup } from '../html';
import { FONT_FILES } from './files';
import { familiesFor, fileIndex, unicodeRange, WEIGHTS, type Family } from './metrics';

const loaded = new Map<Family, string>();

async function fontFaces(family: Family): Promise<string> {
  const files = await Promise.all(FONT_FILES[family].map(assetBase64));
  const faces = files.map((file, index) => {
    const weights = WEIGHTS.filter((weight) => fileIndex(weight, files.length) === index);
    return `@font-face{font-family:${family};font-weight:${weights.join(' ')};unicode-range:${unicodeRange(family)};src:url(data:font/ttf;base64,${file})}`;
  });
  loaded.set(family, faces.join(''));
  return faces.join('');
}

/** CSS that embeds the fonts that `text` needs and sets them on the body, in weights 400, 600 and 800. */
export async function fontCss(text: string): Promise<Markup> {
  const families = familiesFor(text);
  const faces = await Promise.all(families.map((family) => loaded.get(family) ?? fontFaces(family)));
  return new Markup(`${faces.join('')}body{font-family:${families.join(',')},sans-serif}`);
}
