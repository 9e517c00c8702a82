import {
  RENDER_ERROR_PROBLEMS,
  causeRenderError,
} from '../../automation/renderError';
import {seedEmptyLibrary} from '../../sampleData/seedEmptyLibrary';

export const scenarios = [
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
