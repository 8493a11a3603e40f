import escapeHtml from 'escape-html';

/** Only the type is exported, so that the html tag is the sole source of unescaped markup. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}
export type { Html };

/** False, null and undefined render nothing; an array renders its elements in order. */
export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) return value.toString();
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return escapeHtml(String(value));
}

/** Escapes every interpolated value except nested html. Attribute values must be quoted. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(literals.map((literal, index) => literal + renderValue(values[index])).join(''));
}
