import {
  getButton,
  getField,
  pressButton,
} from '../../../dev/automation/controls';
import {seedSampleLibrary} from '../../../dev/sampleData/seedSampleLibrary';
import {launchApp} from './launchApp';

/** Seeds the sample library; its job `jobName`, after `transformJob`, is the `job` under test. */
export function seedSampleJob(jobName, transformJob = job => job) {
  return async services => {
    const library = await seedSampleLibrary(services);
    const job = transformJob(library.jobs[jobName]);
    await library.saveRecords({jobs: {[job.id]: job}});
    return {...library, job};
  };
}

/**
 * Opens a screen of the seeded `job`, by default the sample draft.
 * Other options go to `launchApp`.
 */
export async function openJobScreen(
  routeName,
  {seed = seedSampleJob('draft'), getParams, ...options} = {},
) {
  const app = await launchApp({seed, ...options});
  const {page} = app;
  const {job} = app.seeded;
  const getSheet = () => page.getByRole('dialog');
  await app.navigate(routeName, {jobId: job.id, ...getParams?.(job)});
  await getButton(page, /^(Back|Close)$/).waitFor();

  return {
    ...app,
    job,
    getButton: name => getButton(page, name),
    getSheet,
    getField: name => getField(page, name),
    readJob: async () => (await app.readState()).jobs[job.id],
    /** Presses the buttons with `names`, one after another. */
    async press(...names) {
      for (const name of names) {
        await pressButton(page, name);
      }
    },
    /** Types `text` into the first field of the open sheet and submits it. */
    async submitText(text) {
      await getSheet().getByRole('textbox').first().fill(text);
      await pressButton(page, /^(Add|Save)$/);
    },
  };
}

export function openRoom(roomIndex, options) {
  return openJobScreen('RoomDetail', {
    getParams: job => ({roomId: job.rooms[roomIndex].id}),
    ...options,
  });
}
