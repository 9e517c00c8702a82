import {PHOTO_SLOTS} from '../../src/domain/schemas';
import {indexById} from '../../src/utils/collections';
import {getSamplePhotoPath} from './sampleImages';
import {
  addSamplePhoto,
  buildClient,
  buildProperty,
  buildSampleJob,
  completeChecklists,
  getSampleRooms,
  ROOM_SCENES,
} from './sampleRecords';
import {seedEmptyLibrary} from './seedEmptyLibrary';

const JOBS_PER_DAY = 3;

function importSharedPhotos(library, rooms) {
  return Promise.all(
    rooms.flatMap((room, roomIndex) =>
      PHOTO_SLOTS.map(async slot => {
        const scene = {...ROOM_SCENES[room.name], isClean: slot === 'after'};
        const uri = await library.importFile(await getSamplePhotoPath(scene));
        return {roomIndex, slot, uri};
      }),
    ),
  );
}

/**
 * Seeds finished six-room jobs that share twelve photo files. Resolves to the
 * result of `seedEmptyLibrary` and the arrays `clients`, `properties` and
 * `jobs` (newest first).
 */
export async function seedLargeLibrary(services, {jobCount, clientCount}) {
  const library = await seedEmptyLibrary(services);
  const rooms = getSampleRooms();
  const photos = await importSharedPhotos(library, rooms);

  const clients = Array.from({length: clientCount}, (_, index) =>
    buildClient({
      name: `Sample Client ${index + 1}`,
      email: `client${index + 1}@example.com`,
    }),
  );
  const properties = clients.map((client, index) =>
    buildProperty(client, {label: `${index + 1} Sample Street`}),
  );
  const jobs = Array.from({length: jobCount}, (_, index) => {
    const job = buildSampleJob(properties[index % clientCount], {
      title: 'Deep clean',
      daysAgo: Math.floor(index / JOBS_PER_DAY),
      status: 'sent',
      rooms,
    });
    return photos.reduce(addSamplePhoto, completeChecklists(job));
  });

  await library.saveRecords({
    clients: indexById(clients),
    properties: indexById(properties),
    jobs: indexById(jobs),
  });
  return {...library, clients, properties, jobs};
}
