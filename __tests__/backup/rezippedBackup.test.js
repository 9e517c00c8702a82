import {Zip, ZipDeflate} from 'fflate';

import {
  importArchive,
  readLibraryContent,
  zipEntries,
} from './support/archives';
import {createHandWrittenEntries} from './support/handWrittenBackup';
import {zipEntriesAsZip64} from './support/zipEntriesAsZip64';

const ENTRIES = createHandWrittenEntries();

function renameEntries(getName) {
  return Object.fromEntries(
    Object.entries(ENTRIES).map(([name, content]) => [getName(name), content]),
  );
}

function zipWithDataDescriptors() {
  const chunks = [];
  const zip = new Zip((error, chunk) => chunks.push(chunk));
  for (const [name, content] of Object.entries(ENTRIES)) {
    const stream = new ZipDeflate(name);
    zip.add(stream);
    stream.push(Buffer.from(content), true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

function zipWithComment(comment) {
  const archive = zipEntries(ENTRIES);
  archive.writeUInt16LE(comment.length, archive.length - 2);
  return Buffer.concat([archive, Buffer.from(comment)]);
}

const ARCHIVES = {
  'a wrapping directory': zipEntries({
    'My backup/': '',
    ...renameEntries(name => `My backup/${name}`),
  }),
  'a leading ./': zipEntries({'./': '', ...renameEntries(name => `./${name}`)}),
  'macOS metadata': zipEntries({
    '__MACOSX/._data.json': 'resource fork',
    '__MACOSX/backup/photos/._before.jpg': 'resource fork',
    '.DS_Store': 'view settings',
    'backup/photos/.DS_Store': 'view settings',
    ...renameEntries(name => `backup/${name}`),
  }),
  'Windows metadata': zipEntries({...ENTRIES, 'Thumbs.db': 'thumbnails'}),
  'backslash separators': zipEntries(
    renameEntries(name => `backup/${name}`.replaceAll('/', '\\')),
  ),
  'deflated photos': zipEntries(ENTRIES, {level: 9}),
  'data descriptors': zipWithDataDescriptors(),
  'ZIP64 fields': zipEntriesAsZip64(ENTRIES),
  'an archive comment': zipWithComment('Zipped again'),
  'a byte-order mark': zipEntries({
    ...ENTRIES,
    'data.json': `\uFEFF${ENTRIES['data.json']}`,
  }),
};

test.each(Object.keys(ARCHIVES))(
  'a backup with %s imports the same',
  async name => {
    const expected = readLibraryContent(
      await importArchive(zipEntries(ENTRIES)),
    );

    expect(readLibraryContent(await importArchive(ARCHIVES[name]))).toEqual(
      expected,
    );
  },
);
