import { shortReference, showDocumentNumber } from '@quotation/domain/numbering';
import { html, type Markup } from '../html';
import { A4, htmlDocument } from '../htmlDocument';
import { heightOf, paginate } from '../paginate';
import { block, cell, kept, markupOf, shortLine, stack, textLine, type Block } from './blocks';
import { proseBlocks, totalsBlocks } from './closing';
import { openingBlocks } from './opening';
import { titleOf, type PhotoSet, type Printable } from './printable';
import { CONTENT, GUTTER, QUOTATION_CSS } from './styles';
import { tableBlocks } from './table';

const SHORT_PROSE = CONTENT.height / 4;
const HALF = (CONTENT.width - GUTTER) / 2;

/** Heads every page but the first. */
function runningHead({ quotation, shop, customer }: Printable): Block {
  const subject = [showDocumentNumber(quotation.number), customer?.name].filter(Boolean).join(' · ');
  return block(34, 'row', [
    cell([shortLine('heading', shop.name, HALF)], 'wide'),
    cell([shortLine('strong', subject, HALF)], ''),
  ]);
}

function flowOf(printable: Printable, photos: PhotoSet): Block[] {
  const table = tableBlocks(printable, photos);
  const totals = totalsBlocks(printable);
  const prose = [...proseBlocks('NOTES', printable.quotation.notes), ...proseBlocks('TERMS', printable.shop.terms)];
  // The totals never stand on a page without a line above them, nor do a few lines of terms get a page to themselves.
  const ending = heightOf(prose) <= SHORT_PROSE ? kept([...totals, ...prose]) : [...totals, ...prose];
  return [...openingBlocks(printable, photos), ...table.slice(0, -1), ...kept(table.slice(-1)), ...ending];
}

function page({ quotation, shop }: Printable, blocks: Block[], position: string): Markup {
  const contact = shortLine('small', [shop.name, shop.phone].filter(Boolean).join(' · '), HALF + 100);
  const edge =
    quotation.status === 'draft'
      ? html`<div class="edge draft">${textLine('label', 'DRAFT · NOT YET SENT').markup}</div>`
      : html`<div class="edge"></div>`;
  return html`<section class="page">
    ${edge}
    <div class="flow">${markupOf(blocks)}</div>
    <div class="foot row above">
      ${cell([contact], 'wide')}${cell([textLine('small', `Ref ${shortReference(quotation.id)} · ${position}`)], '')}
    </div>
  </section>`;
}

/** The one template behind the phone's PDF, the web's PDF, printing and the preview. */
export function quotationHtml(printable: Printable, photos: PhotoSet): Promise<string> {
  const head = runningHead(printable);
  const above = (first: Block | undefined): Block => stack(first?.resumes ? [head, first.resumes] : [head]);
  const pages = paginate(flowOf(printable, photos), CONTENT.height, (first) => CONTENT.height - above(first).height);
  const body = pages.map((blocks, index) =>
    page(printable, index === 0 ? blocks : [above(blocks[0]), ...blocks], `Page ${index + 1} of ${pages.length}`),
  );
  return htmlDocument({ title: titleOf(printable), pageSize: A4, css: QUOTATION_CSS, body: html`${body}` });
}
