import {
  RENDER_ERROR_PROBLEMS,
  causeRenderError,
} from '../../automation/renderError';
import {seedEmptyLibrary} from '../../sampleData/seedEmptyLibrary';

export const scenarios = [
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
