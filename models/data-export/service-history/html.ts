const ENTITY_BY_CHARACTER: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that `html` inserts without escaping. Never construct it from a user's text. */
export class Html {
  readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }
}

/** As in JSX, false, null and undefined render nothing. */
export type HtmlValue =
  Html | string | number | false | null | undefined | readonly HtmlValue[];

/** A template tag that escapes every value that is not itself `Html`. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return new Html(
    literals
      .map((literal, index) => literal + renderValue(values[index]))
      .join(''),
  );
}

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) {
    return value.markup;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value === false || value === null || value === undefined) {
    return '';
  }
  return String(value).replace(
    /[&<>"']/g,
    character => ENTITY_BY_CHARACTER[character] ?? '',
  );
}

/** Writes every character as a CSS escape, so that `text` can end neither the string nor its style element. */
export function quoteCssString(text: string): string {
  const escapes = Array.from(
    text,
    character => `\\${character.codePointAt(0)?.toString(16)}`,
  );
  return `"${escapes.join('')}"`;
}
