import {t} from '../languages/i18n';
import {formatDate, splitCaptureTime} from '../utils/dates';
import {getPhotoOwner} from './photos';
import {getRoom} from './rooms';

/** Returns the name of the room that `target` belongs to, or the job's title when it has none. */
export function getPhotoRoomName(job, target) {
  const roomId = getPhotoOwner(job, target)?.roomId;
  return getRoom(job, roomId)?.name ?? job.title;
}

/** Returns "Before photo", "After photo" or "Issue photo". */
export function getPhotoKindName({slot}) {
  return t(slot ? `photos.slotPhoto.${slot}` : 'photos.issuePhoto');
}

/** Says when and how a photo was taken, or returns null when that is unknown. */
export function getCaptureText(metadata) {
  const isFromLibrary = metadata?.captureSource === 'library';
  if (!metadata?.capturedAt) {
    return isFromLibrary ? t('photoViewer.fromLibrary') : null;
  }
  const {date, time} = splitCaptureTime(metadata.capturedAt);
  return t(`photoViewer.${isFromLibrary ? 'fromLibraryTakenAt' : 'takenAt'}`, {
    date: formatDate(date, 'long'),
    time,
  });
}
