export const getJobCard = (page, text) =>
  page.getByTestId('job-card').filter({hasText: text, visible: true});

/** Resolves to the `{name, params}` of the top screen, once that is `routeName`. */
export async function waitForRoute(page, routeName) {
  await page.waitForFunction(
    name => window.preview.navigationRef.getCurrentRoute().name === name,
    routeName,
  );
  return page.evaluate(() => window.preview.navigationRef.getCurrentRoute());
}

/** Resolves to the stored job that the camera has opened on. */
export async function readCameraJob({page, readState}) {
  const {params} = await waitForRoute(page, 'Camera');
  return (await readState()).jobs[params.jobId];
}
