/** A string `name` must match the whole accessible name; a regular expression may match a part. */
export const pressButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true}).click();

export const fillField = (scope, name, text) =>
  scope.getByRole('textbox', {name, exact: true}).fill(text);
