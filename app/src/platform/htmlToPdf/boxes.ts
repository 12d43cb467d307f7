import { paintOf, type Look } from './look';
import type { Sheet } from './sheet';

/** Traces the box, for a fill or a clip. */
export function outline({ pdf }: Sheet, element: Element, { radius }: Look): PDFKit.PDFDocument {
  const { x, y, width, height } = element.getBoundingClientRect();
  return radius > 0 ? pdf.roundedRect(x, y, width, height, radius) : pdf.rect(x, y, width, height);
}

export function paintBorders({ pdf }: Sheet, element: Element, { borders }: Look): void {
  if (borders.length === 0) return;
  const { x, y, width, height, right, bottom } = element.getBoundingClientRect();
  for (const { side, thickness, paint } of borders) {
    if (side === 'Top' || side === 'Bottom') pdf.rect(x, side === 'Top' ? y : bottom - thickness, width, thickness);
    else pdf.rect(side === 'Left' ? x : right - thickness, y, thickness, height);
    pdf.fill(paint.rgb);
  }
}

/** As `object-fit: contain`. */
export function paintImage({ pdf, pictures }: Sheet, image: HTMLImageElement): void {
  const picture = pictures.get(image.dataset.src ?? '');
  if (!picture) return;
  const { x, y, width, height } = image.getBoundingClientRect();
  const edge = image.clientLeft;
  pdf.image(picture, x + edge, y + edge, { fit: [width - 2 * edge, height - 2 * edge], align: 'center', valign: 'center' });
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
