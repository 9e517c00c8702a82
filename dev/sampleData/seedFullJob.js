import {saveIssue} from '../../src/domain/issues';
import {MAX_COUNT_PER_JOB, MAX_LENGTH} from '../../src/domain/limits';
import {setPhoto} from '../../src/domain/photos';
import {setRoomNote} from '../../src/domain/rooms';
import {ISSUE_TYPES} from '../../src/domain/schemas';
import {getSamplePhotoPath} from './sampleImages';
import {buildClient, buildProperty, buildSampleJob} from './sampleRecords';
import {seedEmptyLibrary} from './seedEmptyLibrary';

const FILLER = ' behind the wardrobe and underneath the windowsill';

function createLongText(prefix, length) {
  return `${prefix.padEnd(length - 1, FILLER)}.`;
}

function createList(length, createItem) {
  return Array.from({length}, (_, index) => createItem(index + 1));
}

function createRooms() {
  const {rooms, photoPairs, checklistItems} = MAX_COUNT_PER_JOB;
  const itemNumbers = createList(checklistItems, number => number);
  return createList(rooms, roomNumber => ({
    name: createLongText(`Room ${roomNumber}`, MAX_LENGTH.roomName),
    pairLabels: createList(photoPairs / rooms, number =>
      createLongText(`Corner ${number}`, MAX_LENGTH.name),
    ),
    checklist: itemNumbers
      .filter(number => (number - 1) % rooms === roomNumber - 1)
      .map(number =>
        createLongText(`Task ${number}`, MAX_LENGTH.checklistItem),
      ),
  }));
}

function addNotesAndIssues(job) {
  const note = createLongText('Dust was removed', MAX_LENGTH.note);
  const jobWithNotes = job.rooms.reduce(
    (result, room) => setRoomNote(result, {roomId: room.id, note}),
    job,
  );
  return createList(MAX_COUNT_PER_JOB.issues, number => ({
    type: ISSUE_TYPES[number % ISSUE_TYPES.length],
    description: createLongText(`Mark ${number}`, MAX_LENGTH.issueDescription),
    roomId: job.rooms[(number - 1) % job.rooms.length].id,
    isPreExisting: true,
  })).reduce(saveIssue, jobWithNotes);
}

/** Seeds one `job` with every list and text at its limit, and one photo. */
export async function seedFullJob(services) {
  const library = await seedEmptyLibrary(services);
  const client = buildClient({
    name: createLongText('Sample Lettings', MAX_LENGTH.name),
  });
  const property = buildProperty(client, {
    label: createLongText('Mill Court', MAX_LENGTH.name),
  });
  const jobWithoutPhotos = addNotesAndIssues(
    buildSampleJob(property, {
      daysAgo: 0,
      title: createLongText('Deep clean', MAX_LENGTH.name),
      rooms: createRooms(),
    }),
  );
  const photoPath = await getSamplePhotoPath({sceneName: 'kitchen'});
  const job = setPhoto(jobWithoutPhotos, {
    target: {pairId: jobWithoutPhotos.photoPairs[0].id, slot: 'before'},
    uri: await library.importFile(photoPath),
    captureSource: 'library',
  });
  await library.saveRecords({
    clients: {[client.id]: client},
    properties: {[property.id]: property},
    jobs: {[job.id]: job},
  });
  return {...library, job};
}
