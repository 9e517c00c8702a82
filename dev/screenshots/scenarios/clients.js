import {indexById} from '../../../src/utils/collections';
import {pressButton} from '../../automation/controls';
import {buildClient, buildProperty} from '../../sampleData/sampleRecords';
import {seedEmptyLibrary} from '../../sampleData/seedEmptyLibrary';
import {seedLongTextLibrary} from '../../sampleData/seedLongTextLibrary';
import {seedSampleLibrary} from '../../sampleData/seedSampleLibrary';

async function seedLongestText(services) {
  const {client, property} = await seedLongTextLibrary(services);
  return {clients: {lettings: client}, properties: {millCourt: property}};
}

/** Seeds a client without properties, and a property without rooms or jobs. */
async function seedNewRecords(services) {
  const library = await seedEmptyLibrary(services);
  const lettings = buildClient({name: 'Sample Lettings'});
  const elmHouse = buildClient({name: 'Elm House'});
  const millCourt = buildProperty(elmHouse, {label: 'Annexe', roomLayout: []});
  await library.saveRecords({
    clients: indexById([lettings, elmHouse]),
    properties: indexById([millCourt]),
  });
  return {clients: {lettings}, properties: {millCourt}};
}

const OPEN_SCREEN = {
  clients: ({navigate}) => navigate('Clients'),
  'client-detail': ({navigate, seeded}) =>
    navigate('ClientDetail', {clientId: seeded.clients.lettings.id}),
  'property-detail': ({navigate, seeded}) =>
    navigate('PropertyDetail', {propertyId: seeded.properties.millCourt.id}),
  'room-layout': ({navigate, seeded}) =>
    navigate('RoomLayout', {propertyId: seeded.properties.millCourt.id}),
};

export const scenarios = [
  ...Object.entries(OPEN_SCREEN).flatMap(([name, run]) => [
    {
      name: `${name}-empty`,
      seed: name === 'clients' ? seedEmptyLibrary : seedNewRecords,
      run,
    },
    {name: `${name}-full`, seed: seedSampleLibrary, run},
    {name: `${name}-longest-text`, seed: seedLongestText, run},
  ]),
  {
    name: 'clients-no-results',
    seed: seedSampleLibrary,
    async run({page, navigate}) {
      await navigate('Clients');
      await page.getByLabel('Search clients').fill('Riverside');
    },
  },
  {
    name: 'client-detail-form-errors',
    seed: seedSampleLibrary,
    async run(app) {
      await OPEN_SCREEN['client-detail'](app);
      await pressButton(app.page, 'Edit client');
      await app.page.getByLabel('Name', {exact: true}).fill('');
      await app.page.getByLabel('E-mail').fill('lettings@example');
      await pressButton(app.page, 'Save');
    },
  },
  {
    name: 'client-detail-delete',
    seed: seedSampleLibrary,
    async run(app) {
      await OPEN_SCREEN['client-detail'](app);
      await pressButton(app.page, 'More actions');
      await pressButton(app.page, 'Delete client');
    },
  },
  {
    name: 'property-detail-menu',
    seed: seedLongestText,
    async run(app) {
      await OPEN_SCREEN['property-detail'](app);
      await pressButton(app.page, 'More actions');
    },
  },
  {
    name: 'room-layout-limit',
    seed: seedLongestText,
    async run(app) {
      await OPEN_SCREEN['room-layout'](app);
      await app.page.getByLabel('Add a room').fill('Cellar');
      await pressButton(app.page, 'Add');
    },
  },
];
