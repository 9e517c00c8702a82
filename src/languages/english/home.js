export const home = {
  emptyTitle: 'No jobs yet',
  emptyMessage:
    'Take Before and After photos, then send your client the proof.',
  newJob: 'New job',
};
