// A string `name` must match the whole accessible name; a regular expression may match a part.

export const getButton = (scope, name) =>
  scope.getByRole('button', {name, exact: true});

export const getField = (scope, name) =>
  scope.getByRole('textbox', {name, exact: true});

export const pressButton = (scope, name) => getButton(scope, name).click();

export const fillField = (scope, name, text) =>
  getField(scope, name).fill(text);

export const waitForHeading = (scope, name) =>
  scope.getByRole('heading', {name, exact: true}).waitFor();
