import {pressButton} from '../../dev/automation/controls';
import {seedSampleLibrary} from '../../dev/sampleData/seedSampleLibrary';
import {launchApp} from './support/launchApp';
import {openPreview, sendToClient, waitForPreview} from './support/reportSteps';

/** The routes through which the preview reaches the fakes; a phone has neither. */
const PREVIEW_SERVICE_CALL = /^(fetch \/call|EventSource \/events)\//;

/** Runs in the page before the bundle, so it also sees calls made while modules load. */
function recordNetworkCalls() {
  window.networkCalls = [];
  function wrapFunction(owner, name, urlIndex = 0) {
    const record = args =>
      window.networkCalls.push(`${name} ${args[urlIndex]}`);
    owner[name] = new Proxy(owner[name], {
      apply: (target, self, args) =>
        record(args) && Reflect.apply(target, self, args),
      construct: (target, args) =>
        record(args) && Reflect.construct(target, args),
    });
  }
  wrapFunction(window, 'fetch');
  wrapFunction(window, 'WebSocket');
  wrapFunction(window, 'EventSource');
  wrapFunction(XMLHttpRequest.prototype, 'open', 1);
  wrapFunction(navigator, 'sendBeacon');
}

async function launchRecordedApp() {
  const app = await launchApp({seed: seedSampleLibrary});
  await app.page.addInitScript(recordNetworkCalls);
  await app.restart();
  return app;
}

async function listAppNetworkCalls(page) {
  const calls = await page.evaluate(() => window.networkCalls);
  return calls.filter(call => !PREVIEW_SERVICE_CALL.test(call));
}

test('a visit from the camera to a backup makes no network request', async () => {
  const app = await launchRecordedApp();
  const {page, services, navigate} = app;

  await pressButton(page, 'Continue After photos');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Close');
  await pressButton(page, 'Tick all');
  await pressButton(page, 'Preview report');
  await waitForPreview(page);
  await sendToClient(app);
  await pressButton(page, 'Back to my jobs');
  services.shareService.setNextOutcome('completed');
  await navigate('Backup', {operation: 'export'});
  await page.getByText('Backup exported').waitFor();

  expect(await listAppNetworkCalls(page)).toEqual([]);
});

test('the report HTML holds no external URL', async () => {
  const app = await launchApp({seed: seedSampleLibrary});
  await openPreview(app, app.seeded.jobs.draft);

  await sendToClient(app);

  const [{html}] = app.services.pdfGenerator.getRequests();
  const references = html.match(/(?<=\b(src="|href="|url\())[^:#]*[:#]/g);
  expect(references.filter(prefix => !['data:', '#'].includes(prefix))).toEqual(
    [],
  );
  expect(html).not.toMatch(/:\/\/|@import/);
});

test('the recorder detects fetch and XMLHttpRequest calls', async () => {
  const {page} = await launchRecordedApp();

  await page.evaluate(async url => {
    new XMLHttpRequest().open('GET', url);
    await fetch(url);
  }, '/public/app.css');

  expect(await listAppNetworkCalls(page)).toEqual([
    'open /public/app.css',
    'fetch /public/app.css',
  ]);
});
