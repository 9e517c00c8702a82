import CRC32 from 'crc-32';

import {getRoomChecklist} from '../domain/checklists';
import {getRoomPairs} from '../domain/photoPairs';
import {getIssuePhotoTarget, getPhoto} from '../domain/photos';

/** Collapses white space as HTML does, so that the measured text is the printed text. */
function toSingleLine(text) {
  return (text ?? '').replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Keeps line breaks, with at most one empty line in a row. */
function toParagraphs(text) {
  return (text ?? '')
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map(toSingleLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Returns a function from a photo target to its report photo, numbered in order of first request. */
function createPhotoNumbering(job, unreadableUris) {
  const photos = new Map();
  return function getReportPhoto(target) {
    const photo = target && getPhoto(job, target);
    if (!photo || unreadableUris.includes(photo.displayedUri)) {
      return null;
    }
    const key = `${target.slot}/${target.pairId ?? target.issueId}`;
    if (!photos.has(key)) {
      photos.set(key, {
        number: photos.size + 1,
        uri: photo.displayedUri,
        capturedAt: photo.metadata?.capturedAt ?? null,
        isFromLibrary: photo.metadata?.captureSource === 'library',
      });
    }
    return photos.get(key);
  };
}

function buildRoomsAndIssues(job, unreadableUris) {
  const getReportPhoto = createPhotoNumbering(job, unreadableUris);
  // Pairs are numbered before issues, so the numbers ascend in both layouts.
  const roomPairs = job.rooms.map(room =>
    getRoomPairs(job, room.id).map(pair => ({
      label: toSingleLine(pair.label),
      before: getReportPhoto({pairId: pair.id, slot: 'before'}),
      after: getReportPhoto({pairId: pair.id, slot: 'after'}),
    })),
  );
  const buildIssues = room =>
    job.issues
      .filter(issue => issue.roomId === (room?.id ?? null))
      .map(issue => {
        const target = getIssuePhotoTarget(job, issue);
        const photo = getReportPhoto(target);
        return {
          type: issue.type,
          description: toParagraphs(issue.description),
          isPreExisting: issue.isPreExisting,
          roomName: toSingleLine(room?.name),
          photo,
          hasOwnPhoto: Boolean(issue.photoUri),
        };
      });
  const rooms = job.rooms.map((room, index) => ({
    number: index + 1,
    name: toSingleLine(room.name),
    pairs: roomPairs[index],
    checklist: getRoomChecklist(job, room.id).map(({text, done}) => ({
      text: toSingleLine(text),
      done,
    })),
    note: toParagraphs(room.note),
    issues: buildIssues(room),
  }));
  return {rooms, generalIssues: buildIssues(null)};
}

/**
 * Returns everything that a report says, whatever its paper and layout.
 * @param {?object} records.profile
 * @param {string[]} [unreadableUris] Files to treat as absent.
 */
export function buildReportContent(
  {job, client, property, profile},
  unreadableUris = [],
) {
  const {companyName, logoUri = null, phone, email, website} = profile ?? {};
  return {
    companyName: toSingleLine(companyName),
    logoUri: unreadableUris.includes(logoUri) ? null : logoUri,
    contactLines: [phone, email, website].map(toSingleLine).filter(Boolean),
    title: toSingleLine(job.title),
    visitDate: job.visitDate,
    clientName: toSingleLine(client.name),
    propertyLabel: toSingleLine(property.label),
    address: toParagraphs(property.addressText).replace(/,?\n+/g, ', '),
    ...buildRoomsAndIssues(job, unreadableUris),
  };
}

export function listIssues({rooms, generalIssues}) {
  return [...rooms.flatMap(room => room.issues), ...generalIssues];
}

export function getCoverPair({rooms}) {
  return rooms
    .flatMap(room => room.pairs)
    .find(pair => pair.before && pair.after);
}

/** Lists a photo once for each time that it is printed. */
export function listPrintedPhotos(content) {
  const pairs = [
    getCoverPair(content),
    ...content.rooms.flatMap(room => room.pairs),
  ];
  return [
    ...pairs.flatMap(pair => [pair?.before, pair?.after]),
    ...listIssues(content).map(issue => issue.photo),
  ].filter(Boolean);
}

export function countPhotos(content) {
  return new Set(listPrintedPhotos(content)).size;
}

/**
 * A photo's URI changes without an edit when a shot is resized, so the job's
 * `updatedAt` stands in for it: replacing or annotating a photo changes that.
 */
export function getContentHash(content, {updatedAt}) {
  const json = JSON.stringify([updatedAt, content], (key, value) =>
    key === 'uri' ? undefined : value,
  );
  return (CRC32.str(json) >>> 0).toString(16).padStart(8, '0');
}
