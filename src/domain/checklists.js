import {mergeFields, updateById, updateWhere} from '../utils/collections';
import {createId} from '../utils/createId';
import {checklistTextSchema, parseInput} from './fieldSchemas';

export function getRoomChecklist(job, roomId) {
  return job.checklistItems.filter(item => item.roomId === roomId);
}

export function addChecklistItem(job, {roomId, text}) {
  const item = {
    id: createId(),
    roomId,
    text: parseInput(checklistTextSchema, text),
    done: false,
  };
  return {...job, checklistItems: [...job.checklistItems, item]};
}

export function setChecklistItemText(job, {itemId, text}) {
  const fields = {text: parseInput(checklistTextSchema, text)};
  return mergeFields(job, {
    checklistItems: updateById(job.checklistItems, itemId, fields),
  });
}

export function setChecklistItemsDone(job, {itemIds, done}) {
  const ids = new Set(itemIds);
  return mergeFields(job, {
    checklistItems: updateWhere(job.checklistItems, item => ids.has(item.id), {
      done,
    }),
  });
}

export function deleteChecklistItem(job, {itemId}) {
  return {
    ...job,
    checklistItems: job.checklistItems.filter(item => item.id !== itemId),
  };
}
