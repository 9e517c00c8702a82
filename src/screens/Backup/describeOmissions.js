import {t} from '../../languages/i18n';

/** Returns what a result of `exportBackup` lacks, or an empty string when it is complete. */
export function describeOmissions({missingFileCount, unreadableRecordCount}) {
  return [
    ['backup.exported.missingFiles', missingFileCount],
    ['backup.exported.unreadableRecords', unreadableRecordCount],
  ]
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, {count}))
    .join(' ');
}
