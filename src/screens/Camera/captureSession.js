import {getPhotoOwner} from '../../domain/photos';
import {getPairsMissingSlot} from '../../domain/progress';

/**
 * Where the camera is in a visit. `visitedIds` lists the pairs (or the issue)
 * that were shot or skipped, so the camera moves on before a shot is stored.
 */
export const INITIAL_SESSION = {
  visitedIds: [],
  lastTarget: null,
  isRetaking: false,
  pendingCount: 0,
  isClosing: false,
};

const getTargetId = target => target.pairId ?? target.issueId;

/** Returns the target of the next shot, or null when none is left. */
export function getCurrentTarget(job, session, {slot, target}) {
  if (session.isRetaking) {
    return session.lastTarget;
  }
  const candidates = target
    ? [target].filter(item => getPhotoOwner(job, item))
    : getPairsMissingSlot(job, slot).map(pair => ({pairId: pair.id, slot}));
  return (
    candidates.find(item => !session.visitedIds.includes(getTargetId(item))) ??
    null
  );
}

export function skipTarget(session, target) {
  return {
    ...session,
    visitedIds: [...session.visitedIds, getTargetId(target)],
    isRetaking: false,
  };
}

export function startShot(session, target) {
  return {
    ...skipTarget(session, target),
    lastTarget: target,
    pendingCount: session.pendingCount + 1,
  };
}

export function finishShot(session) {
  return {...session, pendingCount: session.pendingCount - 1};
}

/** Returns to `target`, and stays open, so that the photo can be taken again. */
export function failShot(session, {target, isRetake}) {
  const finished = {...finishShot(session), isClosing: false};
  if (isRetake) {
    return {...finished, lastTarget: target, isRetaking: true};
  }
  return {
    ...finished,
    visitedIds: session.visitedIds.filter(id => id !== getTargetId(target)),
    ...(session.lastTarget === target && {lastTarget: null, isRetaking: false}),
  };
}
