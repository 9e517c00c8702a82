const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Marks `html` as safe to insert as it is. Never pass it a user's text. */
export function trustMarkup(html) {
  return {trustedHtml: html};
}

/** Returns the HTML of markup, of an array of values, or of text, which it escapes. */
export function toHtml(value) {
  if (Array.isArray(value)) {
    return value.map(toHtml).join('');
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return (
    value.trustedHtml ??
    String(value).replace(/[&<>"']/g, character => ENTITIES[character])
  );
}

/** A template tag that escapes every value except other markup. */
export function markup(strings, ...values) {
  return trustMarkup(
    strings.map((string, index) => string + toHtml(values[index])).join(''),
  );
}
