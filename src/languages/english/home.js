export const home = {
  title: 'Jobs',
  emptyTitle: 'No jobs yet',
  emptyMessage:
    'Take Before and After photos, then send your client the proof.',
  newJob: 'New job',
  clients: 'Clients',
  templates: 'Templates',
  reports: 'Reports',
  settings: 'Settings',
  search: 'Search jobs',
  noResultsMessage: 'Try a client, a property, an address or a job title.',
};

export const jobCard = {
  start: {before: 'Start Before photos', after: 'Start After photos'},
  continue: {before: 'Continue Before photos', after: 'Continue After photos'},
  preview: 'Preview report',
  addRooms: 'Add rooms',
  repeat: 'Repeat',
};

export const welcome = {
  title: 'Welcome to Shineproof',
  message:
    'Put your name and logo on every report you send. No account needed.',
  accept: 'Add my business details',
  skip: 'Skip for now',
};
