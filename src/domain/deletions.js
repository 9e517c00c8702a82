import {t} from '../languages/i18n';
import {listOriginalPhotoUris} from './photos';

function formatList(texts) {
  return texts.length === 1
    ? texts[0]
    : t('clients.deletion.lastListItem', {
        first: texts.slice(0, -1).join(', '),
        last: texts.at(-1),
      });
}

/** Returns the confirmation text that counts what is deleted along with a client or property. */
export function describeDeletion({properties = [], jobs}) {
  const deletedCounts = [
    ['clients.deletion.propertyCount', properties.length],
    ['common.jobCount', jobs.length],
    ['common.photoCount', jobs.flatMap(listOriginalPhotoUris).length],
  ]
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(key, {count}));
  return deletedCounts.length === 0
    ? t('clients.deletion.nothingElse')
    : t('clients.deletion.deletedCounts', {
        deletedCounts: formatList(deletedCounts),
      });
}
