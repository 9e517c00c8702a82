import {t} from '../languages/i18n';
import {UserError} from '../utils/UserError';

/** A refusal to read or write a backup. */
export class BackupError extends UserError {
  /**
   * @param {string} reason A key of `backup.errors` in src/languages.
   * @param {object} [values] The placeholders of that key's text.
   */
  constructor(reason, message, values) {
    super(message, {userMessage: t(`backup.errors.${reason}`, values)});
    this.name = 'BackupError';
    this.reason = reason;
  }
}
