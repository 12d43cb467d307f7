import escapeHtml from 'escape-html';

/** Text that is already HTML. */
export class Markup {
  readonly source: string;

  /** Only for the app's own text, such as CSS. What a user typed goes through `html`. */
  constructor(source: string) {
    this.source = source;
  }

  toString(): string {
    return this.source;
  }
}

/** Null, undefined and false leave nothing, and a list is joined. */
export type Fragment = Markup | string | number | null | undefined | false | readonly Fragment[];

function sourceOf(fragment: Fragment): string {
  if (fragment instanceof Markup) return fragment.source;
  if (fragment === null || fragment === undefined || fragment === false) return '';
  return typeof fragment === 'object' ? fragment.map(sourceOf).join('') : escapeHtml(String(fragment));
}

/** A template tag that escapes every value but `Markup`, for text and for quoted attributes. */
export function html(strings: TemplateStringsArray, ...values: Fragment[]): Markup {
  return new Markup(strings.reduce((source, text, index) => source + sourceOf(values[index - 1]) + text));
}
