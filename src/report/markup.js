const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Marks `html` as safe to insert as it is. Never pass it a user's text. */
export function trustMarkup(html) {
  return {fragments: [html]};
}

/** Returns the HTML fragments of markup, of an array of values, or of text, which it escapes. */
function listFragments(value) {
  if (Array.isArray(value)) {
    return value.flatMap(listFragments);
  }
  if (value === null || value === undefined || value === false) {
    return [];
  }
  return (
    value.fragments ?? [
      String(value).replace(/[&<>"']/g, character => ENTITIES[character]),
    ]
  );
}

/** A template tag that escapes every value except other markup. */
export function markup(strings, ...values) {
  return {
    fragments: strings.flatMap((string, index) => [
      string,
      ...listFragments(values[index]),
    ]),
  };
}

/** Fragments are joined only here, since a join at each level of nesting would copy every embedded image again. */
export function toHtml({fragments}) {
  return fragments.join('');
}
