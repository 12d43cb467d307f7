import { toByteArray } from 'base64-js';
import { create, type Font } from 'fontkit';

/** One `@font-face` of the document. */
export interface EmbeddedFace {
  lightest: number;
  heaviest: number;
  /** Matches text that is wholly within the face's `unicode-range`. */
  covers: RegExp;
  font: Font;
}

/** Parsed fonts by name and weight. Most of a first PDF's time goes into reading their tables. */
const parsed = new Map<string, EmbeddedFace>();

const REMEMBERED_LAYOUTS = 5000;

/** pdfkit shapes each figure three times over. It also scales the positions in place, so each call gets a copy of them. */
function rememberingLayouts(font: Font): Font {
  const layOut = font.layout.bind(font);
  const runs = new Map<string, ReturnType<Font['layout']>>();
  font.layout = (text, features) => {
    const key = `${features}:${text}`;
    const run = runs.get(key) ?? layOut(text, features as string[] | undefined);
    if (runs.size >= REMEMBERED_LAYOUTS) runs.clear();
    runs.set(key, run);
    return Object.create(run, { positions: { value: run.positions?.map((position) => ({ ...position })) } });
  };
  return font;
}

function faceOf(style: CSSStyleDeclaration): EmbeddedFace {
  const [lightest = 400, heaviest = lightest] = style.fontWeight.split(' ').map(Number);
  const ranges = style.getPropertyValue('unicode-range').replace(/U\+|[, ]/gi, ' ');
  const characters = ranges.replace(/[\da-f]+/gi, '\\u{$&}').replace(/ /g, '');
  const base64 = /base64,([^")]+)/.exec(style.getPropertyValue('src'))?.[1] ?? '';
  return {
    lightest,
    heaviest,
    covers: new RegExp(`^[${characters}]*$`, 'u'),
    font: rememberingLayouts(create(toByteArray(base64)) as Font),
  };
}

/** In the order of the document's rules, which is that of its font stack. */
export function embeddedFaces(document: Document): EmbeddedFace[] {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  return rules
    .filter((rule): rule is CSSFontFaceRule => rule.type === CSSRule.FONT_FACE_RULE)
    .map(({ style }) => {
      const key = `${style.fontFamily} ${style.fontWeight}`;
      const face = parsed.get(key) ?? faceOf(style);
      parsed.set(key, face);
      return face;
    });
}
