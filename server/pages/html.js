import escapeHtml from 'escape-html';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function toMarkup(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return value ? escapeHtml(value) : '';
}

/** A template whose values are escaped unless they are templates too. Falsy ones draw nothing. */
export function html(parts, ...values) {
  return new Markup(parts.map((part, index) => part + toMarkup(values[index])).join(''));
}
