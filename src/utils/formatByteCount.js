import {t} from '../languages/i18n';

/** Formats a size in decimal units, as the phone's storage settings do. */
export function formatByteCount(byteCount) {
  if (byteCount >= 1e9) {
    return t('common.byteCount.gigabytes', {
      value: (byteCount / 1e9).toFixed(1),
    });
  }
  if (byteCount >= 1e6) {
    return t('common.byteCount.megabytes', {
      value: (byteCount / 1e6).toFixed(1),
    });
  }
  return t('common.byteCount.kilobytes', {value: Math.ceil(byteCount / 1e3)});
}
