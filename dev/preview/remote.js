import {REMOTE_METHODS, REMOTE_SUBSCRIPTIONS} from './remoteMethods';

const STORAGE_TARGETS = ['keyValueStorage', 'fileSystem'];
const IDLE_INTERVAL_MS = 100;

const storageCalls = {startedCount: 0, settledCount: 0};

async function postRequest(url, body) {
  const response = await fetch(url, {method: 'POST', body});
  if (!response.ok) {
    throw new Error(`POST ${url}: ${await response.text()}`);
  }
  return response.json();
}

/** Calls a method in the dev server; a rejection keeps its fields, such as `code`. */
export async function callRemote(targetName, methodName, ...args) {
  const increment = STORAGE_TARGETS.includes(targetName) ? 1 : 0;
  storageCalls.startedCount += increment;
  const {result, error} = await postRequest(
    `/call/${targetName}/${methodName}`,
    JSON.stringify(args),
  ).finally(() => {
    storageCalls.settledCount += increment;
  });
  if (error) {
    throw Object.assign(new Error(error.message), error);
  }
  return result;
}

/** Resolves to the upload ID that the picker methods accept. */
export const uploadFile = file =>
  postRequest(`/upload/${encodeURIComponent(file.name)}`, file);

/** Resolves after an interval in which no storage call was pending. */
export async function waitForStorageIdle() {
  let settledCount;
  do {
    settledCount = storageCalls.settledCount;
    await new Promise(resolve => setTimeout(resolve, IDLE_INTERVAL_MS));
  } while (storageCalls.startedCount !== settledCount);
}

function subscribeRemote(serviceName, methodName, listener) {
  const source = new EventSource(`/events/${serviceName}/${methodName}`);
  source.onmessage = event => listener(...JSON.parse(event.data));
  return () => source.close();
}

const bindMethods = (invoke, serviceName, methodNames = []) =>
  Object.fromEntries(
    methodNames.map(name => [
      name,
      (...args) => invoke(serviceName, name, ...args),
    ]),
  );

/** Browser-side proxies of the Node fakes. */
export const remoteServices = Object.fromEntries(
  Object.keys(REMOTE_METHODS).map(name => [
    name,
    {
      ...bindMethods(callRemote, name, REMOTE_METHODS[name]),
      ...bindMethods(subscribeRemote, name, REMOTE_SUBSCRIPTIONS[name]),
    },
  ]),
);
