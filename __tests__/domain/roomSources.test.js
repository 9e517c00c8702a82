import {buildJob} from '../../src/domain/jobs';
import {listRoomSources} from '../../src/domain/roomSources';

const TEMPLATE = {
  id: 'regular',
  name: 'Regular clean',
  rooms: [{name: 'Kitchen', checklist: ['Clean hob']}],
};

const buildPropertyJob = rooms =>
  buildJob({
    clientId: 'client',
    propertyId: 'property',
    title: 'Spring clean',
    rooms,
  });

const listSources = ({roomLayout = [], propertyJobs = []} = {}) =>
  listRoomSources({
    property: {roomLayout},
    propertyJobs,
    templates: [TEMPLATE],
  });

test('offers a new property the templates and a blank start', () => {
  expect(listSources().map(source => source.type)).toEqual([
    'template',
    'blank',
  ]);
});

test('offers the previous job first, then the saved layout', () => {
  const sources = listSources({
    roomLayout: ['Kitchen'],
    propertyJobs: [buildPropertyJob([{name: 'Kitchen'}])],
  });

  expect(sources.map(source => source.type)).toEqual([
    'previousJob',
    'savedLayout',
    'template',
    'blank',
  ]);
});

test('copies the newest job that has rooms', () => {
  const jobWithRooms = buildPropertyJob([{name: 'Attic'}]);

  const [source] = listSources({
    propertyJobs: [buildPropertyJob([]), jobWithRooms],
  });

  expect(source.structure).toMatchObject({
    sourceJobId: jobWithRooms.id,
    title: 'Spring clean',
  });
});

test('gives a layout room the checklist of the template room with its name', () => {
  const [source] = listSources({roomLayout: ['Attic', 'kitchen']});

  expect(source.structure.rooms).toEqual([
    {name: 'Attic', checklist: []},
    {name: 'kitchen', checklist: ['Clean hob']},
  ]);
});

test('titles a job after its template', () => {
  expect(listSources()[0].structure.title).toBe('Regular clean');
});
