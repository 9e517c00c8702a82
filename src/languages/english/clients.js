export const clients = {
  title: 'Clients',
  count_one: '{{count}} client',
  count_other: '{{count}} clients',
  search: 'Search clients',
  emptyTitle: 'No clients yet',
  emptyMessage: 'Add a client once, and every visit starts in a few taps.',
  noResultsMessage: 'Try a name, an e-mail address or a phone number.',
  noContactDetails: 'No contact details',
  detailTitle: 'Client',
  noEmail: 'No e-mail address',
  noPhone: 'No phone number',
  properties: 'Properties',
  addProperty: 'Add property',
  noPropertiesTitle: 'No properties yet',
  noPropertiesMessage: 'Add the home or office that you clean for this client.',
  jobs: 'Jobs',
  delete: 'Delete client',
  deletion: {
    title: 'Delete “{{name}}”?',
    nothingElse: 'This can’t be undone.',
    deletedCounts:
      'This also deletes {{deletedCounts}}. It can’t be undone. Reports you have sent stay in your report history.',
    lastListItem: '{{first}} and {{last}}',
    propertyCount_one: '{{count}} property',
    propertyCount_other: '{{count}} properties',
  },
};

export const properties = {
  detailTitle: 'Property',
  noAddress: 'No address',
  delete: 'Delete property',
  noJobsTitle: 'No jobs here yet',
  noJobsMessage: 'Every visit to this property will be listed here.',
  layout: {
    title: 'Saved layout',
    edit: 'Edit layout',
    none: 'The rooms of your first job here are saved for next time.',
  },
};
