import {MAX_DATA_BYTES, MAX_FILE_BYTES} from '../../src/backup/limits';
import {encodeEndRecords} from '../../src/backup/zip/encodeHeaders';
import {CENTRAL_HEADER} from '../../src/backup/zip/structures';
import {createLibraryWithJob} from '../support/createTestLibrary';
import {ARROW} from '../support/photoLibrary';
import {
  importArchive,
  readLibraryContent,
  zipEntries,
} from './support/archives';
import {
  CLIENT,
  createHandWrittenBackup,
  ISSUE,
  ITEM,
  JOB,
  PAIR,
  PROPERTY,
  ROOM,
} from './support/handWrittenBackup';

const VALID_BACKUP = createHandWrittenBackup();

const repeatRecord = (record, length) =>
  Array.from({length}, (_, index) => ({
    ...record,
    id: index === 0 ? record.id : `${record.id}-${index}`.padEnd(64, 'x'),
  }));

function changeCentralHeader(entryName, fields) {
  const archive = Buffer.from(VALID_BACKUP);
  const offset = archive.lastIndexOf(entryName) - CENTRAL_HEADER.size;
  const header = CENTRAL_HEADER.decode(archive, offset);
  archive.set(CENTRAL_HEADER.encode({...header, ...fields}), offset);
  return archive;
}

function replaceLastText(text, replacement) {
  const archive = Buffer.from(VALID_BACKUP);
  archive.write(replacement, archive.lastIndexOf(text));
  return archive;
}

/** Within every count and length limit, but with long identifiers and four bytes a character. */
function createOversizedJobBackup() {
  const createText = length => '🧹'.repeat(length);
  const rooms = repeatRecord(
    {...ROOM, name: createText(60), note: createText(2000)},
    60,
  );
  const roomId = rooms[1].id;
  const uri = `photos/${'x'.repeat(64)}.jpg`;
  const uris = {
    beforeUri: uri,
    afterUri: uri,
    beforeAnnotatedUri: uri,
    afterAnnotatedUri: uri,
  };
  return createHandWrittenBackup({
    rooms,
    checklistItems: repeatRecord(
      {...ITEM, roomId, text: createText(120)},
      1000,
    ),
    issues: repeatRecord({...ISSUE, description: createText(1000)}, 100),
    photoPairs: repeatRecord(
      {...PAIR, ...uris, roomId, label: createText(80)},
      300,
    ),
    photoMetadata: Array(600).fill({uri, jobId: JOB.id}),
  });
}

const CASES = [
  [
    'a changed photo',
    'damaged',
    replaceLastText('before bytes', 'broken bytes'),
  ],
  [
    'a changed entry name',
    'damaged',
    replaceLastText('before.jpg', 'broken.jpg'),
  ],
  [
    'an offset past the end',
    'damaged',
    changeCentralHeader('data.json', {headerOffset: 2 ** 31}),
  ],
  [
    'two entries of one name',
    'damaged',
    createHandWrittenBackup({}, {'photos\\before.jpg': 'other bytes'}),
  ],
  [
    'half a backup',
    'truncated',
    VALID_BACKUP.subarray(0, VALID_BACKUP.length / 2),
  ],
  ['an empty file', 'truncated', Buffer.alloc(0)],
  ['a PDF', 'unrelated', Buffer.from('%PDF-1.4')],
  ['an archive without data.json', 'unrelated', zipEntries({'a.txt': 'text'})],
  [
    'another program’s data.json',
    'unrelated',
    zipEntries({'data.json': '[1, 2]'}),
  ],
  [
    'an encrypted entry',
    'encrypted',
    changeCentralHeader('data.json', {flags: 1}),
  ],
  [
    'an LZMA entry',
    'unsupportedCompression',
    changeCentralHeader('photos/before.jpg', {method: 14}),
  ],
  [
    'a newer format',
    'newerVersion',
    createHandWrittenBackup(
      {schemaVersion: 2, jobs: {}},
      {'videos/a.mp4': 'video'},
    ),
  ],
  [
    'invalid JSON',
    'unreadableData',
    zipEntries({'data.json': '{"schemaVersion": 1,'}),
  ],
  [
    'invalid UTF-8',
    'unreadableData',
    zipEntries({'data.json': Buffer.from('"Küche"', 'latin1')}),
  ],
  [
    'schemaVersion 0',
    'invalidValue',
    createHandWrittenBackup({schemaVersion: 0}),
  ],
  [
    'an absent list',
    'invalidValue',
    createHandWrittenBackup({rooms: undefined}),
  ],
  [
    'an overlong name',
    'invalidValue',
    createHandWrittenBackup({clients: [{...CLIENT, name: 'x'.repeat(81)}]}),
  ],
  [
    'an impossible date',
    'invalidValue',
    createHandWrittenBackup({jobs: [{...JOB, visitDate: '2026-02-30'}]}),
  ],
  [
    '101 shapes',
    'invalidValue',
    createHandWrittenBackup({
      annotations: [
        {
          photoUri: PAIR.beforeUri,
          jobId: JOB.id,
          shapes: Array(101).fill(ARROW),
        },
      ],
    }),
  ],
  [
    'a repeated identifier',
    'duplicateId',
    createHandWrittenBackup({rooms: [ROOM, ROOM]}),
  ],
  [
    'a job without its client',
    'brokenReference',
    createHandWrittenBackup({jobs: [{...JOB, clientId: 'constructor'}]}),
  ],
  [
    'a pair without its room',
    'brokenReference',
    createHandWrittenBackup({photoPairs: [{...PAIR, roomId: 'absent'}]}),
  ],
  [
    'a job at another client’s property',
    'brokenReference',
    createHandWrittenBackup({
      clients: [CLIENT, {...CLIENT, id: 'client2'}],
      properties: [{...PROPERTY, clientId: 'client2'}],
    }),
  ],
  [
    'an issue in another job’s room',
    'brokenReference',
    createHandWrittenBackup({
      jobs: [JOB, {...JOB, id: 'job2'}],
      issues: [{...ISSUE, jobId: 'job2', roomId: ROOM.id}],
    }),
  ],
  [
    'a URI with ..',
    'unsafePath',
    createHandWrittenBackup({
      photoPairs: [{...PAIR, afterUri: 'photos/../../a.jpg'}],
    }),
  ],
  [
    'an absolute URI',
    'unsafePath',
    createHandWrittenBackup({
      photoPairs: [{...PAIR, afterUri: '/photos/a.jpg'}],
    }),
  ],
  [
    'an entry outside the directories',
    'unsafePath',
    createHandWrittenBackup({}, {'../a.jpg': 'bytes'}),
  ],
  [
    '500,001 entries',
    'tooManyFiles',
    encodeEndRecords({
      entryCount: 500_001,
      directoryOffset: 0,
      directorySize: 0,
    }),
  ],
  [
    'an oversized data.json',
    'fileTooLarge',
    changeCentralHeader('data.json', {size: MAX_DATA_BYTES + 1}),
  ],
  [
    'an oversized photo',
    'fileTooLarge',
    changeCentralHeader('photos/before.jpg', {size: MAX_FILE_BYTES + 1}),
  ],
  [
    '61 rooms in a job',
    'jobTooLarge',
    createHandWrittenBackup({rooms: repeatRecord(ROOM, 61)}),
  ],
  ['a job above the record size', 'recordTooLarge', createOversizedJobBackup()],
];

test.each(CASES)(
  'refuses %s as %s and changes nothing',
  async (_, reason, archive) => {
    const library = await createLibraryWithJob();

    await expect(importArchive(archive, library)).rejects.toMatchObject({
      reason,
      userMessage: expect.stringMatching(/^[^{}]+ Nothing was changed\.$/),
    });
    expect(readLibraryContent(await library.restart())).toEqual(
      readLibraryContent(library),
    );
  },
);

test('tells the user which value is invalid', async () => {
  const archive = createHandWrittenBackup({
    clients: [{...CLIENT, email: 'office'}],
  });

  await expect(importArchive(archive)).rejects.toMatchObject({
    userMessage: expect.stringContaining('clients[0].email'),
  });
});
