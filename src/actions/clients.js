import {parseInput} from '../domain/fieldSchemas';
import {clientSchema, propertySchema} from '../domain/schemas';
import {
  selectClientJobs,
  selectClientProperties,
  selectPropertyJobs,
} from '../store/listSelectors';
import {toDeletions} from '../store/records';
import {selectClient, selectProperty} from '../store/selectors';
import {createId} from '../utils/createId';
import {commitChanges} from './commitChanges';
import {getJobDeletions} from './jobs';

/** Creates the client, or updates the one with `id`. Resolves to its identifier. */
export const saveClient =
  ({id = createId(), ...input}) =>
  async (dispatch, getState) => {
    const client = {
      id,
      createdAt: new Date().toISOString(),
      ...selectClient(getState(), id),
      ...parseInput(clientSchema, input),
    };
    await dispatch(commitChanges({clients: {[id]: client}}));
    return id;
  };

/** Creates the property, or updates the one with `id`. Resolves to its identifier. */
export const saveProperty =
  ({id = createId(), ...input}) =>
  async (dispatch, getState) => {
    const merged = {...selectProperty(getState(), id), ...input};
    const property = {
      id,
      clientId: merged.clientId,
      ...parseInput(propertySchema, merged),
    };
    await dispatch(commitChanges({properties: {[id]: property}}));
    return id;
  };

/** Deletes the client with its properties, jobs and photos in one transaction. Sent reports stay. */
export const deleteClient = clientId => (dispatch, getState) => {
  const state = getState();
  const properties = selectClientProperties(state, clientId);
  return dispatch(
    commitChanges({
      clients: toDeletions([clientId]),
      properties: toDeletions(properties.map(property => property.id)),
      ...getJobDeletions(state, selectClientJobs(state, clientId)),
    }),
  );
};

/** Deletes the property with its jobs and photos in one transaction. Sent reports stay. */
export const deleteProperty = propertyId => (dispatch, getState) => {
  const state = getState();
  return dispatch(
    commitChanges({
      properties: toDeletions([propertyId]),
      ...getJobDeletions(state, selectPropertyJobs(state, propertyId)),
    }),
  );
};
