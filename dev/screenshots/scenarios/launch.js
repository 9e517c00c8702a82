export const scenarios = [
  {
    name: 'launch-read-error',
    seed: ({faults}) => faults.setReadError(true),
    run: ({page}) => page.getByRole('button', {name: 'Try again'}).waitFor(),
  },
];
