import {pressButton} from '../../dev/automation/controls';
import {
  causeRenderError,
  RENDER_ERROR_PROBLEMS,
} from '../../dev/automation/renderError';
import {seedSampleLibrary} from '../../dev/sampleData/seedSampleLibrary';
import {getJobCard} from './support/homeScreens';
import {launchApp} from './support/launchApp';

test('a render error shows the recovery screen, which leads back to the jobs', async () => {
  const app = await launchApp({
    seed: seedSampleLibrary,
    allowedProblems: RENDER_ERROR_PROBLEMS,
  });

  await causeRenderError(app);
  await pressButton(app.page, 'Back to my jobs');

  expect(await getJobCard(app.page, 'Elm House').innerText()).toContain('Sent');
});
