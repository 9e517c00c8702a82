import {t} from '../../languages/i18n';

/** Returns texts such as `{jobs: '4 jobs', photos: '41 photos'}` for a result of `countRecords`. */
export function describeCounts({jobs, photos}) {
  return {
    jobs: t('common.jobCount', {count: jobs}),
    photos: t('common.photoCount', {count: photos}),
  };
}
