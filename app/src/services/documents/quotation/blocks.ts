import { html, type Fragment, type Markup } from '../html';
import { heightOf, type Flowing } from '../paginate';
import { shortenText, widthOf, wrapText } from '../typeset';
import { TEXT, type TextRole } from './styles';

/** A piece of a page, whose height is known before it is laid out. */
export interface Block extends Flowing {
  markup: Markup;
  /** What is repeated above it when it is the first on a page. */
  resumes?: Block;
}

/** Digits of equal width are a little wider than the usual ones. */
const TABULAR_SLACK = 1.06;

export function block(height: number, classes: string, content?: Fragment, style: string = ''): Block {
  return { height, markup: html`<div class="${classes}" style="height:${height}px;${style}">${content}</div>` };
}

export function gap(height: number): Block {
  return block(height, '');
}

export function markupOf(blocks: readonly Block[]): Markup[] {
  return blocks.map(({ markup }) => markup);
}

export function stack(blocks: readonly Block[]): Block {
  return { height: heightOf(blocks), markup: html`${markupOf(blocks)}` };
}

export function kept(blocks: readonly Block[]): Block[] {
  return blocks.map((each) => ({ ...each, keepWithNext: true }));
}

/** A column of a row: of a set width, or else as wide as its classes make it. */
export function cell(blocks: readonly Block[], classes: string, width?: number): Markup {
  return html`<div class="${classes}" style="${width !== undefined && `width:${width}px`}">${markupOf(blocks)}</div>`;
}

/** Text that is known to fit on one line. */
export function textLine(role: TextRole, text: string): Block {
  return { height: TEXT[role].line, markup: html`<p class="${role}">${text}</p>` };
}

export function shortLine(role: TextRole, text: string, width: number): Block {
  return textLine(role, shortenText(text, TEXT[role], width));
}

/** No lines for no text. */
export function textLines(role: TextRole, text: string | null | undefined, width: number): Block[] {
  return wrapText(text ?? '', TEXT[role], width).map((line) => textLine(role, line));
}

/** In the largest of the roles that holds the text on one line, or else on two, or else in the smallest. */
export function fittedLines(roles: readonly TextRole[], text: string, width: number): Block[] {
  const choices = roles.map((role) => textLines(role, text.replace(/\s*\n\s*/g, ' '), width));
  return choices.find(({ length }) => length <= 1) ?? choices.find(({ length }) => length === 2) ?? choices.pop() ?? [];
}

/** The width of a column that holds this figure. */
export function figureWidth(role: TextRole, text: string): number {
  return Math.ceil(widthOf(text.replace(/\d/g, '0'), TEXT[role]) * TABULAR_SLACK);
}
