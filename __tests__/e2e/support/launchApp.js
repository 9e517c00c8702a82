import {startApp} from '../../../dev/automation/startApp';
import {launchChromium} from '../../../dev/launchChromium';

export {waitUntil} from '../../../dev/automation/startApp';

const launchedApps = [];
let browserPromise;

/** Starts the app for the current test; see docs/development.md. */
export async function launchApp(options) {
  browserPromise ??= launchChromium();
  const app = await startApp({
    browser: await browserPromise,
    bundleDirectory: process.env.E2E_BUNDLE_DIRECTORY,
    ...options,
  });
  launchedApps.push(app);
  return app;
}

afterEach(async () => {
  const apps = launchedApps.splice(0);
  const problems = apps.flatMap(app => app.problems);
  await Promise.all(apps.map(app => app.close()));
  if (problems.length > 0) {
    throw new Error(`The page reported problems:\n${problems.join('\n')}`);
  }
});

afterAll(async () => {
  await (await browserPromise)?.close();
});
