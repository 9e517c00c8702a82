import fs from 'node:fs';
import {Access, createCodedError} from './faultInjector';
import {isInsideDirectory} from './sandbox';

/** Outcomes are queued; with none queued the user completes the share. */
export function createFakeShareService({sandbox, injector}) {
  const queuedOutcomes = [];
  const requests = [];
  let hasMailAccount = true;

  const isUnavailable = method => method === 'composeMail' && !hasMailAccount;

  function recordRequest(method, request) {
    // Android's FileProvider exposes only the cache directory.
    if (!isInsideDirectory(sandbox.cacheDirectory, request.path)) {
      throw createCodedError('EACCES', `${request.path} is not in the cache`);
    }
    fs.accessSync(request.path);
    const outcome = isUnavailable(method)
      ? 'unavailable'
      : (queuedOutcomes.shift() ?? 'completed');
    if (method === 'shareFile' && outcome === 'unavailable') {
      throw new Error('Outcome "unavailable" is valid only for composeMail');
    }
    requests.push({...request, method, outcome});
    return outcome;
  }

  const defineMethod = method =>
    injector.defineOperation(`shareService.${method}`, Access.READ, request =>
      recordRequest(method, request),
    );

  return {
    composeMail: defineMethod('composeMail'),
    shareFile: defineMethod('shareFile'),
    setNextOutcome(outcome) {
      queuedOutcomes.push(outcome);
    },
    setHasMailAccount(value) {
      hasMailAccount = value;
    },
    /** Each call's argument, with its `method` and `outcome`, oldest first. */
    getRequests: () => [...requests],
    needsUserInput: method =>
      !isUnavailable(method) && queuedOutcomes.length === 0,
  };
}
