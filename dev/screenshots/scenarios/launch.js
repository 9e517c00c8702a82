import {
  RENDER_ERROR_PROBLEMS,
  causeRenderError,
} from '../../automation/renderError';
import {seedEmptyLibrary} from '../../sampleData/seedEmptyLibrary';

const SLOW_READ_MS = 20000;

export const scenarios = [
  {
    name: 'launch-loading',
    seed: ({faults}) =>
      faults.setDelay('keyValueStorage.getAllKeys', SLOW_READ_MS),
    run: ({page}) => page.getByText('Loading').waitFor(),
  },
  {
    name: 'launch-unreadable-record',
    async seed(services) {
      const {files} = await seedEmptyLibrary(services);
      await services.keyValueStorage.setMany({
        [`${files.datasetId}/jobs/damaged`]: '{',
      });
    },
    run: ({page}) =>
      page.getByText('1 saved item couldn’t be opened').waitFor(),
  },
  {
    name: 'launch-read-error',
    seed: ({faults}) => faults.setReadError(true),
    run: ({page}) => page.getByRole('button', {name: 'Try again'}).waitFor(),
  },
  {
    name: 'render-error',
    seed: seedEmptyLibrary,
    allowedProblems: RENDER_ERROR_PROBLEMS,
    run: causeRenderError,
  },
];
