import {setTimeout as sleep} from 'node:timers/promises';
import {readDataset} from '../../src/store/readDataset';
import {ACTIVE_DATASET_KEY} from '../../src/store/storageFormat';
import {DEFAULT_DEVICE_NAME, DEVICES} from '../devices';
import {createFakeServices} from '../fakes/createFakeServices';
import {startPreviewServer} from '../server/startPreviewServer';
import {createTemporaryDirectory, removeDirectory} from '../temporaryDirectory';
import {watchForProblems} from './watchForProblems';

const ACTION_TIMEOUT_MS = 20000;
const POLL_INTERVAL_MS = 50;

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil(getValue) {
  const deadline = Date.now() + ACTION_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timeout of ${ACTION_TIMEOUT_MS} ms in waitUntil: ${getValue}`,
  );
}

async function readStoredRecords({keyValueStorage}) {
  const keys = await keyValueStorage.getAllKeys();
  const values = await keyValueStorage.getMany([ACTIVE_DATASET_KEY]);
  const datasetId = values[ACTIVE_DATASET_KEY];
  return (await readDataset(keyValueStorage, {datasetId, keys})).records;
}

async function loadApp(page, origin) {
  await page.goto(`${origin}/app`);
  await page.waitForFunction(() => window.preview);
}

/**
 * Runs the app in a new page of `browser`, with its own server and data.
 * docs/development.md describes the options and the result.
 */
export async function startApp({
  browser,
  bundleDirectory,
  seed,
  viewport = DEVICES[DEFAULT_DEVICE_NAME].viewport,
  textScale = 1,
  allowedProblems = [],
  ...pageOptions
}) {
  const dataDirectory = createTemporaryDirectory();
  const services = createFakeServices({dataDirectory});
  services.device.setTextScale(textScale);
  const server = await startPreviewServer({
    dataDirectory,
    bundleDirectory,
    getServices: () => services,
  });
  const {origin} = server;
  const page = await browser.newPage({viewport, ...pageOptions});
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const problems = watchForProblems(page, {origin, allowedProblems});

  const waitForStorageIdle = () =>
    page.evaluate(() => window.preview.waitForStorageIdle());

  async function readState() {
    await waitForStorageIdle();
    return readStoredRecords(services);
  }

  async function navigate(routeName, params) {
    await page.waitForFunction(() => window.preview.navigationRef.isReady());
    await page.evaluate(
      args => window.preview.navigationRef.navigate(...args),
      [routeName, params],
    );
  }

  async function restart() {
    await waitForStorageIdle();
    await page.goto('about:blank');
    services.faults.clearTermination();
    await loadApp(page, origin);
  }

  async function close() {
    await page.close();
    services.dispose();
    await server.close();
    removeDirectory(dataDirectory);
  }

  try {
    const seeded = await seed?.(services);
    await loadApp(page, origin);
    return {
      page,
      services,
      seeded,
      problems,
      navigate,
      readState,
      restart,
      close,
    };
  } catch (error) {
    await close();
    throw new Error([error.stack, ...problems].join('\n'));
  }
}
