import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function render(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(render).join('');
  return value ? escapeHtml(value) : '';
}

/** A template in which every value is escaped, unless it is itself made by `html`. */
export const html = (strings, ...values) =>
  new Markup(String.raw({ raw: strings }, ...values.map(render)));
