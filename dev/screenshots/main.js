import fs from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {DEVICES} from '../devices';
import {launchChromium} from '../launchChromium';
import {buildBundle} from '../server/bundlePreview';
import {createTemporaryDirectory, removeDirectory} from '../temporaryDirectory';
import {captureScenario} from './captureScenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const CONCURRENCY = 2;
const USAGE = `Usage: npm run capture-screenshots -- --output DIRECTORY [--only PATTERN] [--device NAME]... [--text-scale NUMBER] [--axe]
Devices: ${Object.keys(DEVICES).join(', ')}`;

function parseOptions() {
  const {values} = parseArgs({
    options: {
      output: {type: 'string'},
      only: {type: 'string', default: ''},
      device: {type: 'string', multiple: true, default: Object.keys(DEVICES)},
      'text-scale': {type: 'string', default: '1'},
      axe: {type: 'boolean', default: false},
    },
  });
  const textScale = Number(values['text-scale']);
  const hasKnownDevices = values.device.every(name => name in DEVICES);
  if (!(values.output && hasKnownDevices && textScale > 0)) {
    throw new Error(USAGE);
  }
  return {
    outputDirectory: path.resolve(values.output),
    namePattern: new RegExp(values.only),
    deviceNames: values.device,
    textScale,
    shouldAudit: values.axe,
  };
}

function loadScenarios(namePattern) {
  const scenarios = fs
    .readdirSync(SCENARIO_DIRECTORY)
    .filter(fileName => fileName.endsWith('.js'))
    .flatMap(
      name => require(path.join(SCENARIO_DIRECTORY, name)).scenarios ?? [],
    )
    .filter(scenario => namePattern.test(scenario.name));
  if (scenarios.length === 0) {
    throw new Error(`No scenario name matches ${namePattern}`);
  }
  return scenarios;
}

async function captureQueuedScenarios(queue, options) {
  while (queue.length > 0) {
    const scenario = queue.shift();
    const problems = await captureScenario(scenario, options).catch(error => [
      error.message,
    ]);
    console.log(`${problems.length > 0 ? 'FAIL' : 'PASS'} ${scenario.name}`);
    for (const problem of problems) {
      console.log(`  ${problem}`);
      process.exitCode = 1;
    }
  }
}

async function main() {
  const {namePattern, ...options} = parseOptions();
  const queue = loadScenarios(namePattern);
  const browser = await launchChromium();
  const bundleDirectory = createTemporaryDirectory();
  try {
    await buildBundle(bundleDirectory);
    await Promise.all(
      Array.from({length: CONCURRENCY}, () =>
        captureQueuedScenarios(queue, {...options, browser, bundleDirectory}),
      ),
    );
  } finally {
    await browser.close();
    removeDirectory(bundleDirectory);
  }
}

main().catch(error => {
  console.error(error.message);
  process.exit(1);
});
