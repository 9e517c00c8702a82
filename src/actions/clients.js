import {parseInput} from '../domain/fieldSchemas';
import {clientSchema, propertySchema} from '../domain/schemas';
import {selectClient, selectProperty} from '../store/selectors';
import {createId} from '../utils/createId';
import {commitChanges} from './commitChanges';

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
