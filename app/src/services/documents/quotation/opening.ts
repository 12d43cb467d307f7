import { showDate } from '@quotation/domain/calendar';
import { showMoney } from '@quotation/domain/money';
import { shortReference, showDocumentNumber } from '@quotation/domain/numbering';
import { tagPayload } from '@quotation/domain/qr';
import { palette } from '@/constants/theme';
import { html } from '../html';
import { heightOf } from '../paginate';
import { qrSvg } from '../qrSvg';
import { block, cell, figureWidth, fittedLines, gap, markupOf, stack, textLine, textLines, type Block } from './blocks';
import type { PhotoSet, Printable } from './printable';
import { CARD_PADDING, CONTENT, GUTTER, LOGO, QR } from './styles';

const NUMBER_WIDTH = { least: 90, most: 190 };
const TOTAL_WIDTH = 226;
const CUSTOMER_WIDTH = CONTENT.width - TOTAL_WIDTH - QR - 2 * GUTTER;
const ADDRESS_LINES = 4;
const RINGS = html`<svg class="rings" viewBox="-85 -85 170 170">
  <path
    d="M-76 0a76 76 0 0 0 152 0a76 76 0 0 0-152 0M-46 0a46 46 0 0 0 92 0a46 46 0 0 0-92 0"
    fill="none"
    stroke="${palette.ring}"
    stroke-width="16"
  />
</svg>`;

/** An address typed over many short lines is run together, so that it cannot fill the page. */
function addressLines(address: string | null, width: number): Block[] {
  const asTyped = textLines('body', address, width);
  return asTyped.length <= ADDRESS_LINES ? asTyped : textLines('body', address?.replace(/[\s,]*[\r\n]\s*/g, ', '), width);
}

function letterhead({ quotation, shop, date }: Printable, photos: PhotoSet): Block {
  const logo = shop.logoPath && photos.get(shop.logoPath);
  const number = showDocumentNumber(quotation.number);
  const numberWidth = Math.min(Math.max(figureWidth('title', number), NUMBER_WIDTH.least), NUMBER_WIDTH.most);
  const width = CONTENT.width - numberWidth - GUTTER - (logo ? LOGO.width + GUTTER : 0);
  const taxId = shop.taxId && `${shop.taxLabel === 'GST' ? 'GSTIN' : `${shop.taxLabel} ID`} ${shop.taxId}`;
  const details = [
    ...fittedLines(['shop', 'title', 'name'], shop.name, width),
    ...addressLines(shop.address, width),
    ...textLines('body', [shop.phone, taxId].filter(Boolean).join(' · '), width),
  ];
  const identity = [
    gap(4),
    textLine('label', 'QUOTATION'),
    ...fittedLines(['title', 'heading'], number, numberWidth),
    textLine('body', showDate(date)),
  ];
  return block(Math.max(heightOf(details), heightOf(identity), logo ? LOGO.height : 0), 'row', [
    logo && html`<img class="logo" alt="" src="${logo.src}" />`,
    cell(details, 'wide'),
    cell(identity, 'right', numberWidth),
  ]);
}

function customerLines({ customer }: Printable): Block[] {
  const width = CUSTOMER_WIDTH - 2 * CARD_PADDING;
  const site = addressLines(customer?.address ?? null, width);
  return [
    textLine('label', 'PREPARED FOR'),
    ...fittedLines(['name', 'strong'], customer?.name ?? 'No customer chosen yet', width),
    ...textLines('body', [customer?.phone, customer?.email].filter(Boolean).join(' · '), width),
    ...(site.length > 0 ? [gap(8), textLine('label', 'SITE'), ...site] : []),
  ];
}

function totalLines({ quotation, shop }: Printable): Block[] {
  const width = TOTAL_WIDTH - 2 * CARD_PADDING;
  return [
    textLine('label', 'TOTAL'),
    ...fittedLines(['hero', 'title', 'heading'], showMoney(quotation.total, shop.currency), width),
    ...textLines('body', quotation.taxes.length > 0 ? `Including ${shop.taxLabel}` : null, width),
    gap(10),
    textLine('strong', `Valid until ${showDate(quotation.validUntil)}`),
  ];
}

function summary(printable: Printable): Block {
  const { id, shopId } = printable.quotation;
  const customer = customerLines(printable);
  const total = totalLines(printable);
  const code = [
    block(QR, '', qrSvg(tagPayload(shopId, { kind: 'quotation', id }))),
    gap(7),
    textLine('small', `Ref ${shortReference(id)}`),
  ];
  return block(Math.max(2 * CARD_PADDING + Math.max(heightOf(customer), heightOf(total)), heightOf(code)), 'row', [
    cell(customer, 'wide card tint'),
    html`<div class="card solid" style="width:${TOTAL_WIDTH}px">${RINGS}${markupOf(total)}</div>`,
    cell(code, 'centre', QR),
  ]);
}

/** The top of the first page: the shop, the number, the customer, the total and the QR. */
export function openingBlocks(printable: Printable, photos: PhotoSet): Block[] {
  return [stack([letterhead(printable, photos), gap(20)]), stack([summary(printable), gap(16)])];
}
