export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | Html[];

function serializeValue(value: HtmlValue): string {
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  if (typeof value === 'object') {
    return value.markup;
  }
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated value that is not already `Html`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}
