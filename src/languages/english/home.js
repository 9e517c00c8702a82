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
  photos: {
    title: 'Show the difference',
    message: 'Take Before and After photos, room by room.',
  },
  report: {
    title: 'Send the proof',
    message: 'Your client gets a PDF with your name and logo.',
  },
  privacy: {
    title: 'No account needed',
    message: 'Your jobs and photos stay on this device.',
  },
  accept: 'Add my business details',
  skip: 'Skip for now',
};
