export interface Html {
  markup: string
}

type HtmlValue = string | number | false | Html | HtmlValue[]

function renderValue(value: HtmlValue): string {
  if (value === false) return ''
  if (Array.isArray(value)) return value.map(renderValue).join('')
  if (typeof value === 'object') return value.markup
  return String(value).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`)
}

/** A template tag that escapes every interpolated string. The PDF printer runs scripts, so none may be markup. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: literals }, ...values.map(renderValue)) }
}
