const DRAG_STEP_COUNT = 4;

export const getCanvas = page =>
  page.getByRole('img', {name: /^Photo with \d+ marks?$/});

export async function takePhotos(page, photoCount) {
  for (let index = 0; index < photoCount; index += 1) {
    await page.getByRole('button', {name: 'Take photo'}).click();
  }
}

export async function openAnnotate({navigate, page}, params) {
  await navigate('Annotate', params);
  await getCanvas(page).waitFor();
}

/** Drags through `points`, each `[x, y]` as fractions of the photo. One point is a tap. */
export async function drawOnPhoto(page, ...points) {
  const canvas = getCanvas(page);
  // Waits until the screen has stopped moving.
  await canvas.hover();
  const box = await canvas.boundingBox();
  const [start, ...others] = points.map(([x, y]) => [
    box.x + x * box.width,
    box.y + y * box.height,
  ]);
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const position of others) {
    await page.mouse.move(...position, {steps: DRAG_STEP_COUNT});
  }
  await page.mouse.up();
}

export async function addLabel(page, point, text) {
  await page.getByRole('radio', {name: 'Text'}).click();
  await drawOnPhoto(page, point);
  await page.getByRole('textbox', {name: 'Label'}).fill(text);
  await page.getByRole('button', {name: 'Add', exact: true}).click();
}
