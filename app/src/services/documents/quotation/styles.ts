import { palette, tones } from '@/constants/theme';
import { A4 } from '../htmlDocument';
import type { Face } from '../typeset';

// Sizes are whole CSS pixels, 96 to the inch, which every engine lays out alike.

/** A little short of A4's 793.3 × 1122.7: a box of the exact height spills a blank page after it on iOS. */
const SHEET = { width: 793, height: 1120, side: 44, top: 44, bottom: 68 } as const;
export const CONTENT = { width: SHEET.width - 2 * SHEET.side, height: SHEET.height - SHEET.top - SHEET.bottom } as const;
export const GUTTER = 14;
export const CARD_PADDING = 16;
/** 26 mm inside its frame. */
export const PHOTO = 100;
export const LOGO = { width: 132, height: 72 } as const;
/** Three dots a module when scanned at 100 dpi. */
export const QR = 111;

export interface TextStyle extends Face {
  line: number;
  color: string;
  css?: string;
}

const FIGURES = 'font-variant-numeric:tabular-nums';
const SPACED = 'letter-spacing:.5px';

export const TEXT = {
  shop: { size: 24, line: 32, weight: 800, color: palette.accentShade },
  title: { size: 20, line: 28, weight: 800, color: palette.accentShade },
  name: { size: 16, line: 22, weight: 800, color: palette.ink },
  heading: { size: 13, line: 18, weight: 800, color: palette.accentShade },
  item: { size: 13, line: 18, weight: 600, color: palette.ink },
  strong: { size: 12, line: 18, weight: 600, color: palette.ink },
  body: { size: 12, line: 18, weight: 400, color: palette.inkMiddle },
  small: { size: 11, line: 16, weight: 400, color: palette.inkMuted },
  working: { size: 12, line: 18, weight: 600, color: palette.accent },
  label: { size: 10, line: 16, weight: 800, color: palette.accent, css: SPACED },
  figure: { size: 12, line: 18, weight: 400, color: palette.ink, css: FIGURES },
  amount: { size: 13, line: 18, weight: 800, color: palette.ink, css: FIGURES },
  hero: { size: 28, line: 38, weight: 800, color: palette.ink },
} as const satisfies Record<string, TextStyle>;

export type TextRole = keyof typeof TEXT;

const textCss = Object.entries<TextStyle>(TEXT).map(
  ([role, { size, line, weight, color, css = '' }]) =>
    `.${role}{font-size:${size}px;line-height:${line}px;height:${line}px;font-weight:${weight};color:${color};${css}}`,
);

export const QUOTATION_CSS = `
p{white-space:nowrap}
${textCss.join('')}
.page{position:relative;width:${A4.width}pt;height:${SHEET.height}px;padding:${SHEET.top}px ${SHEET.side}px ${SHEET.bottom}px;overflow:hidden}
.page+.page{page-break-before:always}
.flow{height:${CONTENT.height}px}
.edge{position:absolute;top:0;left:0;right:0;height:8px;background:${palette.accent}}
.draft{height:26px;padding-top:5px;text-align:center;background:${tones.amber.fill};border-bottom:1px solid ${tones.amber.text}}
.draft p{color:${tones.amber.text}}
.foot{position:absolute;left:${SHEET.side}px;right:${SHEET.side}px;bottom:30px;padding-top:8px}
.row{display:flex;column-gap:${GUTTER}px}
.row>*{flex:none}
.row>.wide{flex:1;min-width:0}
.faint p{color:${palette.inkMuted}}
.middle{align-items:center}
.right{text-align:right}
.centre{text-align:center}
.above{border-top:1px solid ${palette.fieldEdge}}
.below{border-bottom:1px solid ${palette.hairline}}
.under{border-bottom:2px solid ${palette.accent}}
.card{position:relative;padding:${CARD_PADDING}px;border-radius:12px}
.band{padding:0 10px;border-radius:6px}
.tint{background:${palette.accentTint}}
.solid{background:${palette.accent};overflow:hidden}
.solid p{position:relative;color:${palette.onAccent}}
.rings{position:absolute;top:-62px;right:-62px;width:170px;height:170px}
.logo{max-width:${LOGO.width}px;max-height:${LOGO.height}px;align-self:flex-start}
.photo{display:block;width:${PHOTO}px;height:${PHOTO}px;object-fit:contain;background:${palette.page};border:1px solid ${palette.fieldEdge}}
.missing{padding-top:22px;text-align:center}
.missing svg{display:block;width:28px;height:28px;margin:0 auto 4px}
@media screen{
  html{background:${palette.hairline}}
  body{width:${A4.width}pt;margin:0 auto}
  .page{margin:12px 0;background:${palette.card}}
}`;
