import {act, render, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {seedEmptyLibrary} from '../../dev/sampleData/seedEmptyLibrary';
import {SheetProvider} from '../../src/components/sheets/SheetProvider';
import {ServicesContext} from '../../src/hooks/useServices';
import {BackupScreen} from '../../src/screens/Backup/BackupScreen';
import {RecoveryScreen} from '../../src/screens/Recovery/RecoveryScreen';
import {LoadError} from '../../src/store/LoadError';
import {createTestServices} from '../support/createTestLibrary';
import {
  press,
  pressWithoutFlush,
  renderScreens,
} from '../support/renderScreens';

afterEach(() => jest.restoreAllMocks());

async function startImportWithPendingCopy({documentPicker}) {
  jest
    .spyOn(documentPicker, 'pickDocument')
    .mockResolvedValue({copyTo: () => new Promise(() => {})});
  pressWithoutFlush('Import backup');
  await screen.findByText('Checking the backup');
}

test('Cancel does not wait for the copy of the picked file', async () => {
  const {services} = await renderScreens(
    {Backup: BackupScreen},
    {seed: seedEmptyLibrary},
  );
  await startImportWithPendingCopy(services);

  await press('Cancel');

  expect(await screen.findByText('Keep your work safe')).toBeOnTheScreen();
});

test('Android’s back gesture does not close the app during an import from the recovery screen', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const services = createTestServices();
  render(
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <SheetProvider>
          <RecoveryScreen error={new LoadError('readFailed', 'EIO')} />
        </SheetProvider>
      </ServicesContext>
    </GestureHandlerRootView>,
  );
  await startImportWithPendingCopy(services);

  const [, handleBack] = addEventListener.mock.lastCall;
  const isHandled = await act(async () => handleBack());

  expect(isHandled).toBe(true);
  expect(screen.getByText('Checking the backup')).toBeOnTheScreen();
});
