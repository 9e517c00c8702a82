import {t} from '../languages/i18n';

/** An expected failure: `message` is for developers, `userMessage` for the screen. */
export class UserError extends Error {
  constructor(message, {userMessage, cause}) {
    super(message, {cause});
    this.name = 'UserError';
    this.userMessage = userMessage;
  }
}

export function isDiskFullError(error) {
  return error?.code === 'ENOSPC';
}

/** Returns the text that the user reads for any error. */
export function getUserMessage(error) {
  if (isDiskFullError(error)) {
    return t('errors.diskFull');
  }
  return error?.userMessage ?? t('errors.unexpected');
}
