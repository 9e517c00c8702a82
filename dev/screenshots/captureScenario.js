import path from 'node:path';
import {startApp} from '../automation/startApp';
import {DEFAULT_DEVICE_NAME, DEVICES} from '../devices';
import {auditAccessibility} from './auditAccessibility';

/** Longer than a screen transition. */
const TRANSITION_DELAY_MS = 500;

async function waitForLayout(page) {
  await page.waitForTimeout(TRANSITION_DELAY_MS);
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete),
  );
}

/**
 * Runs `scenario` once, then captures it at the size of each of `deviceNames`.
 * Resolves to a description of each problem found.
 */
export async function captureScenario(
  {name, run, ...launchOptions},
  {outputDirectory, deviceNames, shouldAudit, ...sharedLaunchOptions},
) {
  const initialDeviceName =
    deviceNames.length === 1 ? deviceNames[0] : DEFAULT_DEVICE_NAME;
  const app = await startApp({
    ...sharedLaunchOptions,
    viewport: DEVICES[initialDeviceName].viewport,
    deviceScaleFactor: 2,
    ...launchOptions,
  });
  const {page} = app;
  const findings = new Set();
  const saveScreenshot = suffix =>
    page.screenshot({
      path: path.join(outputDirectory, `${name}.${suffix}.png`),
    });

  try {
    await run?.(app);
    await page.mouse.move(0, 0);
    for (const deviceName of deviceNames) {
      await page.setViewportSize(DEVICES[deviceName].viewport);
      await waitForLayout(page);
      await saveScreenshot(deviceName);
      const defects = shouldAudit ? await auditAccessibility(page) : [];
      defects.forEach(defect => findings.add(defect));
    }
  } catch (error) {
    findings.add(error.stack);
    await saveScreenshot('failure');
  }
  const problems = [...findings, ...app.problems];
  await app.close();
  return problems;
}
