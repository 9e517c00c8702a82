import {createSelector} from '@reduxjs/toolkit';

import {compareStrings, sortByText} from '../utils/sorting';

// Every edit of a job invalidates the job lists, so screens read them with `useFocusedSelector`.

const selectJobs = state => state.jobs;
const selectClients = state => state.clients;
const selectProperties = state => state.properties;
const selectIdArgument = (_, id) => id;

function compareNewestFirst(first, second) {
  return (
    compareStrings(second.visitDate, first.visitDate) ||
    compareStrings(second.createdAt, first.createdAt)
  );
}

export const selectJobsNewestFirst = createSelector([selectJobs], jobs =>
  Object.values(jobs).sort(compareNewestFirst),
);

/** Returns `{job, client, property}` for every job, newest first. */
export const selectJobEntries = createSelector(
  [selectJobsNewestFirst, selectClients, selectProperties],
  (jobs, clients, properties) =>
    jobs.map(job => ({
      job,
      client: clients[job.clientId],
      property: properties[job.propertyId],
    })),
);

/** `(state, propertyId)`; newest first. */
export const selectPropertyJobs = createSelector(
  [selectJobsNewestFirst, selectIdArgument],
  (jobs, propertyId) => jobs.filter(job => job.propertyId === propertyId),
);

/** `(state, clientId)`; newest first. */
export const selectClientJobs = createSelector(
  [selectJobsNewestFirst, selectIdArgument],
  (jobs, clientId) => jobs.filter(job => job.clientId === clientId),
);

export const selectClientsByName = createSelector([selectClients], clients =>
  sortByText(Object.values(clients), client => client.name),
);

/** Returns a Map from the identifier of each client with a job to its newest job, newest first. */
export const selectLatestJobByClient = createSelector(
  [selectJobsNewestFirst],
  jobs => {
    const latestJobs = new Map();
    for (const job of jobs) {
      if (!latestJobs.has(job.clientId)) {
        latestJobs.set(job.clientId, job);
      }
    }
    return latestJobs;
  },
);

/** `(state, clientId)`; in the alphabetical order of their labels. */
export const selectClientProperties = createSelector(
  [selectProperties, selectIdArgument],
  (properties, clientId) =>
    sortByText(
      Object.values(properties).filter(
        property => property.clientId === clientId,
      ),
      property => property.label,
    ),
);
