import fs from 'node:fs';
import path from 'node:path';
import {STORE_ACCOUNT_FILE_NAME} from '../fakes/createFakeBilling';
import {createFakeServices} from '../fakes/createFakeServices';
import {seedSentReports} from '../sampleData/seedSentReports';
import {removeDirectory} from '../temporaryDirectory';
import {PANEL_CONTROLS} from './panelControls';

/** DATA_DIRECTORY may hold other files, so a reset removes only these. */
const APP_DATA_NAMES = [
  'library',
  'cache',
  'uploads',
  'keyValueStorage.jsonl',
  STORE_ACCOUNT_FILE_NAME,
];

const getValues = ({options}) =>
  options ? Object.values(options) : [false, true];

/** Owns the fakes of `npm run dev` and the panel methods that act on them. */
export function createPanelSession(dataDirectory) {
  let services = createFakeServices({dataDirectory});
  const selectedIndexes = new Map();

  function describeControl(control) {
    const {group, label, options, getValue, restartsApp} = control;
    return {
      group,
      label,
      restartsApp,
      optionLabels: options && Object.keys(options),
      selectedIndex: getValue
        ? getValues(control).indexOf(getValue(services))
        : (selectedIndexes.get(label) ?? 0),
    };
  }

  function resetData() {
    services.dispose();
    APP_DATA_NAMES.forEach(name =>
      removeDirectory(path.join(dataDirectory, name)),
    );
    selectedIndexes.clear();
    services = createFakeServices({dataDirectory});
  }

  return {
    getServices: () => services,
    panel: {
      getControls: () => PANEL_CONTROLS.map(describeControl),
      async selectOption(label, index) {
        const control = PANEL_CONTROLS.find(entry => entry.label === label);
        await control.apply(services, getValues(control)[index]);
        selectedIndexes.set(label, index);
      },
      hasFiles: () =>
        fs
          .readdirSync(services.fileSystem.libraryDirectory, {
            recursive: true,
            withFileTypes: true,
          })
          .some(entry => entry.isFile()),
      resetData,
      async loadSampleData() {
        resetData();
        await seedSentReports(services);
      },
    },
  };
}
