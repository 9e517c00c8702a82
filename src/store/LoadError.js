import {t} from '../languages/i18n';
import {UserError} from '../utils/UserError';

/** The library cannot be opened, and nothing was written or removed. */
export class LoadError extends UserError {
  /** @param {'readFailed' | 'newerVersion' | 'recordsMissing'} reason */
  constructor(reason, message, cause) {
    super(message, {userMessage: t(`recovery.${reason}`), cause});
    this.name = 'LoadError';
    this.reason = reason;
  }
}
