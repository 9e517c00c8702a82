import {screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {seedEmptyLibrary} from '../../dev/sampleData/seedEmptyLibrary';
import {Button} from '../../src/components/Button';
import {useSheets} from '../../src/components/sheets/useSheets';
import {nameSchema} from '../../src/domain/fieldSchemas';
import {press, renderScreens} from '../support/renderScreens';

function PromptScreen() {
  const {promptText} = useSheets();
  const openPrompt = () =>
    promptText({title: 'Rename', label: 'Name', schema: nameSchema});
  return <Button label="Open" onPress={openPrompt} />;
}

async function openSheet() {
  await renderScreens({Prompt: PromptScreen}, {seed: seedEmptyLibrary});
  await press('Open');
}

test('hides the covered screen from a screen reader', async () => {
  await openSheet();

  expect(screen.queryByRole('button', {name: 'Open'})).toBeNull();
});

test('moves the focus of a screen reader to the title', async () => {
  const {sendAccessibilityEvent} = AccessibilityInfo;
  sendAccessibilityEvent.mockClear();

  await openSheet();

  await waitFor(() => expect(sendAccessibilityEvent).toHaveBeenCalled());
  const [view, eventType] = sendAccessibilityEvent.mock.lastCall;
  expect([view.props.children, eventType]).toEqual(['Rename', 'focus']);
});

test('reads the error of a field with that field', async () => {
  await openSheet();

  await press('Save');

  expect(await screen.findByHintText('Please fill this in.')).toBe(
    screen.getByLabelText('Name'),
  );
});
