import {
  mergeFields,
  moveItem,
  updateById,
  updateWhere,
} from '../utils/collections';
import {createId} from '../utils/createId';
import {addChecklistItem} from './checklists';
import {noteSchema, parseInput, roomNameSchema} from './fieldSchemas';
import {addPhotoPair, deletePhotoPairs, getRoomPairs} from './photoPairs';

function renumberRooms(rooms) {
  return rooms.map((room, order) => mergeFields(room, {order}));
}

export function getRoom(job, roomId) {
  return job.rooms.find(room => room.id === roomId);
}

/** Appends a room with one empty pair for each of `pairLabels`. */
export function addRoom(
  job,
  {roomId = createId(), name, checklist = [], pairLabels = ['']},
) {
  const room = {
    id: roomId,
    jobId: job.id,
    name: parseInput(roomNameSchema, name),
    order: job.rooms.length,
    note: '',
  };
  let result = {...job, rooms: [...job.rooms, room]};
  for (const label of pairLabels) {
    result = addPhotoPair(result, {roomId, label});
  }
  for (const text of checklist) {
    result = addChecklistItem(result, {roomId, text});
  }
  return result;
}

export function renameRoom(job, {roomId, name}) {
  const fields = {name: parseInput(roomNameSchema, name)};
  return mergeFields(job, {rooms: updateById(job.rooms, roomId, fields)});
}

export function setRoomNote(job, {roomId, note}) {
  const fields = {note: parseInput(noteSchema, note)};
  return mergeFields(job, {rooms: updateById(job.rooms, roomId, fields)});
}

export function moveRoom(job, {fromIndex, toIndex}) {
  if (fromIndex === toIndex) {
    return job;
  }
  return {
    ...job,
    rooms: renumberRooms(moveItem(job.rooms, fromIndex, toIndex)),
  };
}

/** Deletes the room with its pairs and checklist. Its issues remain, unlinked. */
export function deleteRoom(job, {roomId}) {
  const pairIds = getRoomPairs(job, roomId).map(pair => pair.id);
  const result = deletePhotoPairs(job, {pairIds});
  return {
    ...result,
    rooms: renumberRooms(job.rooms.filter(room => room.id !== roomId)),
    checklistItems: job.checklistItems.filter(item => item.roomId !== roomId),
    issues: updateWhere(result.issues, issue => issue.roomId === roomId, {
      roomId: null,
    }),
  };
}
