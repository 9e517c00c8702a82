import {foldText} from '../utils/search';
import {getJobStructure} from './jobs';

function findTemplateChecklist(templates, roomName) {
  const foldedName = foldText(roomName);
  return templates
    .flatMap(template => template.rooms)
    .find(room => foldText(room.name) === foldedName)?.checklist;
}

/**
 * Lists what a new job at `property` can start from, the likeliest choice first.
 * Each source's `structure` holds `buildJob` options.
 * @param {object[]} options.propertyJobs The property's jobs, newest first.
 * @returns {{key: string, type: 'previousJob' | 'savedLayout' | 'template' | 'blank', structure: object}[]}
 */
export function listRoomSources({property, propertyJobs, templates}) {
  const previousJob = propertyJobs.find(job => job.rooms.length > 0);
  const layoutRooms = property.roomLayout.map(name => ({
    name,
    checklist: findTemplateChecklist(templates, name) ?? [],
  }));
  return [
    previousJob && {
      key: 'previousJob',
      type: 'previousJob',
      visitDate: previousJob.visitDate,
      structure: getJobStructure(previousJob),
    },
    layoutRooms.length > 0 && {
      key: 'savedLayout',
      type: 'savedLayout',
      structure: {rooms: layoutRooms},
    },
    ...templates.map(({id, name, rooms}) => ({
      key: `template:${id}`,
      type: 'template',
      structure: {title: name, rooms},
    })),
    {key: 'blank', type: 'blank', structure: {rooms: []}},
  ].filter(Boolean);
}
