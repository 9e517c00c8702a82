import {createDefaultBusinessProfile} from '../../src/domain/businessProfile';
import {saveIssue} from '../../src/domain/issues';
import {setRoomNote} from '../../src/domain/rooms';
import {indexById} from '../../src/utils/collections';
import {getSampleLogoPath, getSamplePhotoPath} from './sampleImages';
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

const ROOM_NOTES = [
  'The oven door glass was removed and cleaned on both sides.',
  'Heavy limescale was treated. It should improve further over the next few visits.',
];

function buildClientsAndProperties() {
  const clients = {
    lettings: buildClient({
      name: 'Sample Lettings',
      email: 'lettings@example.com',
      phone: '020 7946 0321',
    }),
    elmHouse: buildClient({name: 'Elm House', email: 'elm.house@example.com'}),
    harbourStays: buildClient({
      name: 'Harbour Stays',
      email: 'bookings@example.com',
      phone: '020 7946 0654',
    }),
    orchardCottage: buildClient({name: 'Orchard Cottage'}),
  };
  const properties = {
    millCourt: buildProperty(clients.lettings, {
      label: 'Flat 4, Mill Court',
      addressText: '4 Mill Court, Sampleton',
    }),
    stationRoad: buildProperty(clients.lettings, {
      label: '27 Station Road',
      addressText: '27 Station Road, Sampleton',
    }),
    mainHouse: buildProperty(clients.elmHouse, {
      label: 'Main house',
      addressText: '12 Elm Grove, Sampleton',
    }),
    boathouse: buildProperty(clients.harbourStays, {
      label: 'The Boathouse',
      addressText: '3 Quay Street, Sample Bay',
    }),
    cottage: buildProperty(clients.orchardCottage, {label: 'The cottage'}),
  };
  return {clients, properties};
}

/** Adds every Before photo, and finishes the first `cleanRoomCount` rooms. */
async function addProgress(library, job, cleanRoomCount = job.rooms.length) {
  let result = completeChecklists(job, cleanRoomCount);
  for (const [roomIndex, room] of job.rooms.entries()) {
    const slots = roomIndex < cleanRoomCount ? ['before', 'after'] : ['before'];
    for (const slot of slots) {
      const scene = {...ROOM_SCENES[room.name], isClean: slot === 'after'};
      const uri = await library.importFile(await getSamplePhotoPath(scene));
      result = addSamplePhoto(result, {roomIndex, slot, uri});
    }
  }
  return result;
}

function addNotesAndIssues(job) {
  const issues = [
    {
      type: 'damage',
      description: 'Chip in the worktop edge, to the left of the sink.',
      isPreExisting: true,
      roomId: job.rooms[0].id,
      photoPairId: job.photoPairs[0].id,
      photoSlot: 'before',
    },
    {
      type: 'attention',
      description: 'The bath drains slowly and may need a plumber.',
      roomId: job.rooms[1].id,
    },
  ];
  const jobWithNotes = ROOM_NOTES.reduce(
    (result, note, index) =>
      setRoomNote(result, {roomId: job.rooms[index].id, note}),
    job,
  );
  return issues.reduce(saveIssue, jobWithNotes);
}

async function buildJobs(library, properties) {
  const rooms = getSampleRooms();
  const buildVisit = (property, {cleanRoomCount, ...options}) =>
    addProgress(
      library,
      buildSampleJob(property, {rooms, ...options}),
      cleanRoomCount,
    );

  const [draft, ready, sent, olderSent] = await Promise.all([
    buildVisit(properties.millCourt, {
      title: 'End of tenancy clean',
      daysAgo: 0,
      cleanRoomCount: 3,
    }),
    buildVisit(properties.boathouse, {
      title: 'Holiday let turnover',
      daysAgo: 1,
      status: 'ready',
      rooms: rooms.slice(0, 4),
    }),
    buildVisit(properties.mainHouse, {
      title: 'Deep clean',
      daysAgo: 3,
      status: 'sent',
    }),
    buildVisit(properties.stationRoad, {
      title: 'Move-in clean',
      daysAgo: 10,
      status: 'sent',
    }),
  ]);
  return {
    draft: addNotesAndIssues(draft),
    ready,
    sent: addNotesAndIssues(sent),
    olderSent,
  };
}

/**
 * Resolves to the result of `seedEmptyLibrary` and the seeded `clients`,
 * `properties` and `jobs`, each an object of records by name.
 */
export async function seedSampleLibrary(services) {
  const library = await seedEmptyLibrary(services);
  const {clients, properties} = buildClientsAndProperties();
  const jobs = await buildJobs(library, properties);

  await library.saveRecords({
    businessProfile: {
      ...createDefaultBusinessProfile(services.device.getLocale()),
      companyName: 'Sample Cleaning Co.',
      logoUri: await library.importFile(await getSampleLogoPath()),
      phone: '020 7946 0123',
      email: 'hello@example.com',
      website: 'www.example.com',
    },
    clients: indexById(Object.values(clients)),
    properties: indexById(Object.values(properties)),
    jobs: indexById(Object.values(jobs)),
  });
  return {...library, clients, properties, jobs};
}
