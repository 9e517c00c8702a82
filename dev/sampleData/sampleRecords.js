import {parseISO} from 'date-fns/parseISO';
import {addMinutes} from 'date-fns/addMinutes';
import {formatISO} from 'date-fns/formatISO';
import {set} from 'date-fns/set';
import {subDays} from 'date-fns/subDays';
import {
  getRoomChecklist,
  setChecklistItemsDone,
} from '../../src/domain/checklists';
import {
  FREE_SEND_LIMIT,
  INITIAL_ENTITLEMENT,
} from '../../src/domain/entitlement';
import {buildJob} from '../../src/domain/jobs';
import {setPhoto} from '../../src/domain/photos';
import {createStarterRecords} from '../../src/domain/starterContent';
import {createId} from '../../src/utils/createId';

const MINUTES_AFTER_ARRIVAL = {before: 2, after: 130};

/** The sample scene of each room that a sample job can have. */
export const ROOM_SCENES = {
  Kitchen: {sceneName: 'kitchen', orientation: 'landscape'},
  Bathroom: {sceneName: 'bathroom', orientation: 'portrait'},
  Bedroom: {sceneName: 'bedroom', orientation: 'landscape'},
  'Living room': {sceneName: 'livingRoom', orientation: 'landscape'},
  'Dining room': {sceneName: 'diningRoom', orientation: 'landscape'},
  Hallway: {sceneName: 'hallway', orientation: 'portrait'},
};

export const GATED_ENTITLEMENT = {
  ...INITIAL_ENTITLEMENT,
  freeSendsUsed: FREE_SEND_LIMIT,
};

export const buildClient = fields => ({
  id: createId(),
  email: null,
  phone: null,
  createdAt: new Date().toISOString(),
  ...fields,
});

export const buildProperty = (client, fields) => ({
  id: createId(),
  clientId: client.id,
  addressText: null,
  roomLayout: Object.keys(ROOM_SCENES),
  ...fields,
});

/** Returns the six rooms of the "Deep clean" starter template. */
export function getSampleRooms() {
  const templates = Object.values(createStarterRecords().roomTemplates);
  return templates.find(({id}) => id.endsWith('deepClean')).rooms;
}

/** Builds a job without photos that started at 09:00, `daysAgo` days ago. */
export function buildSampleJob(
  property,
  {daysAgo, status = 'draft', ...options},
) {
  const now = set(subDays(new Date(), daysAgo), {hours: 9, minutes: 0});
  const {id: propertyId, clientId} = property;
  return {...buildJob({clientId, propertyId, now, ...options}), status};
}

export function addSamplePhoto(job, {roomIndex, slot, uri}) {
  const minutes = MINUTES_AFTER_ARRIVAL[slot] + roomIndex;
  return setPhoto(job, {
    target: {pairId: job.photoPairs[roomIndex].id, slot},
    uri,
    capturedAt: formatISO(addMinutes(parseISO(job.createdAt), minutes)),
    captureSource: 'camera',
  });
}

/** Ticks every checklist item of the first `roomCount` rooms. */
export function completeChecklists(job, roomCount = job.rooms.length) {
  const itemIds = job.rooms
    .slice(0, roomCount)
    .flatMap(room => getRoomChecklist(job, room.id))
    .map(item => item.id);
  return setChecklistItemsDone(job, {itemIds, done: true});
}
