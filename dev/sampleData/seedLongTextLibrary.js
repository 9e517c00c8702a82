import {createDefaultBusinessProfile} from '../../src/domain/businessProfile';
import {MAX_COUNT_PER_JOB, MAX_LENGTH} from '../../src/domain/limits';
import {indexById} from '../../src/utils/collections';
import {getSampleLogoPath, getSamplePhotoPath} from './sampleImages';
import {
  addSamplePhoto,
  buildClient,
  buildProperty,
  buildSampleJob,
} from './sampleRecords';
import {seedEmptyLibrary} from './seedEmptyLibrary';

/** Repeats `phrase` to exactly `length` characters, none of them an outer space. */
export const repeatToLength = (phrase, length) =>
  `${''.padEnd(length - 1, `${phrase} `)}.`;

const createName = phrase => repeatToLength(phrase, MAX_LENGTH.name);

/**
 * Seeds names of the maximum length and, in each status, a job with the maximum
 * number of rooms. Resolves to the result of `seedEmptyLibrary`, `client`,
 * `property` and the array `jobs`.
 */
export async function seedLongTextLibrary(services) {
  const library = await seedEmptyLibrary(services);
  const email = `${'bookings'.repeat(8)}@example.com`;
  const rooms = Array.from({length: MAX_COUNT_PER_JOB.rooms}, (_, index) => ({
    name: repeatToLength(`Guest bedroom ${index + 1}`, MAX_LENGTH.roomName),
  }));
  const client = buildClient({
    name: createName('Sample Property Management'),
    email,
  });
  const property = buildProperty(client, {
    label: createName('Upper Waterside Penthouse'),
    addressText: repeatToLength(
      'Waterside Walk, Sampleton',
      MAX_LENGTH.address,
    ),
    roomLayout: rooms.map(room => room.name),
  });
  const uri = await library.importFile(
    await getSamplePhotoPath({sceneName: 'bedroom'}),
  );
  const jobs = ['draft', 'sent', 'ready'].map((status, daysAgo) =>
    addSamplePhoto(
      buildSampleJob(property, {
        title: createName('End of tenancy clean'),
        rooms,
        status,
        daysAgo,
      }),
      {roomIndex: 0, slot: 'before', uri},
    ),
  );

  await library.saveRecords({
    businessProfile: {
      ...createDefaultBusinessProfile(services.device.getLocale()),
      companyName: createName('Sample Specialist Cleaning'),
      logoUri: await library.importFile(await getSampleLogoPath()),
      phone: '+44 (0)20 7946 0000 extension 1234',
      email,
      website: `https://www.example.com/${'cleaning/'.repeat(19)}`,
    },
    clients: indexById([client]),
    properties: indexById([property]),
    jobs: indexById(jobs),
  });
  return {...library, client, property, jobs};
}
