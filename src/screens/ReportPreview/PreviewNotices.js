import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../components/Banner';
import {MissingPhotosBanner} from './MissingPhotosBanner';

/** The warnings and suggestions about a report. None of them blocks sending. */
export function PreviewNotices({source: {records, content}, unreadableUris}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isSuggestionDismissed, setIsSuggestionDismissed] = useState(false);
  const isLogoUnreadable = unreadableUris.includes(content.logoUri);
  const unreadablePhotoCount = unreadableUris.length - Number(isLogoUnreadable);
  const openProfile = () => navigation.navigate('BusinessProfile');
  return (
    <>
      <MissingPhotosBanner job={records.job} />
      {unreadablePhotoCount > 0 && (
        <Banner
          message={t('reportPreview.unreadablePhotos', {
            count: unreadablePhotoCount,
          })}
          action={{
            label: t('reportPreview.openJob'),
            onPress: () =>
              navigation.popTo('JobDetail', {jobId: records.job.id}),
          }}
        />
      )}
      {isLogoUnreadable && (
        <Banner
          message={t('reportPreview.unreadableLogo')}
          action={{label: t('common.edit'), onPress: openProfile}}
        />
      )}
      {!content.companyName && !isSuggestionDismissed && (
        <Banner
          tone="info"
          message={t('reportPreview.noProfile')}
          action={{label: t('common.add'), onPress: openProfile}}
          onDismiss={() => setIsSuggestionDismissed(true)}
        />
      )}
    </>
  );
}
