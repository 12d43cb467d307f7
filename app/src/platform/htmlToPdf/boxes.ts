import { paintOf, type Sheet } from './sheet';

/** Traces the box, for a fill or a clip. */
export function outline({ pdf }: Sheet, { x, y, width, height }: DOMRect, style: CSSStyleDeclaration): PDFKit.PDFDocument {
  return pdf.roundedRect(x, y, width, height, parseFloat(style.borderTopLeftRadius));
}

export function paintBackground(sheet: Sheet, element: Element, style: CSSStyleDeclaration): void {
  const background = paintOf(style.backgroundColor);
  if (background) outline(sheet, element.getBoundingClientRect(), style).fill(background.rgb);
}

export function paintBorders(sheet: Sheet, element: Element, style: CSSStyleDeclaration): void {
  if (style.borderStyle === 'none') return;
  const { x, y, width, height, right, bottom } = element.getBoundingClientRect();
  for (const side of ['Top', 'Right', 'Bottom', 'Left'] as const) {
    const thickness = parseFloat(style[`border${side}Width`]);
    const paint = paintOf(style[`border${side}Color`]);
    if (!thickness || !paint) continue;
    if (side === 'Top' || side === 'Bottom') sheet.pdf.rect(x, side === 'Top' ? y : bottom - thickness, width, thickness);
    else sheet.pdf.rect(side === 'Left' ? x : right - thickness, y, thickness, height);
    sheet.pdf.fill(paint.rgb);
  }
}

/** As `object-fit: contain`. The JPEG goes in as it is, once however often it is shown. */
export function paintImage({ pdf }: Sheet, image: HTMLImageElement): void {
  if (image.naturalWidth === 0) return;
  const { x, y, width, height } = image.getBoundingClientRect();
  const edge = image.clientLeft;
  pdf.image(image.src, x + edge, y + edge, { fit: [width - 2 * edge, height - 2 * edge], align: 'center', valign: 'center' });
}

/** Stroked paths in a square view box. */
export function paintDrawing({ pdf, view }: Sheet, svg: SVGSVGElement): void {
  const { x, y, width } = svg.getBoundingClientRect();
  const box = svg.viewBox.baseVal;
  pdf
    .save()
    .translate(x, y)
    .scale(width / box.width)
    .translate(-box.x, -box.y);
  for (const path of svg.querySelectorAll('path')) {
    const style = view.getComputedStyle(path);
    const paint = paintOf(style.stroke);
    if (!paint) continue;
    pdf.lineWidth(parseFloat(style.strokeWidth)).strokeColor(paint.rgb, paint.alpha);
    pdf.path(path.getAttribute('d') ?? '').stroke();
  }
  pdf.restore();
}
