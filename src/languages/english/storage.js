export const storage = {
  writeFailed: 'Your latest changes aren’t saved yet.',
  writeFailedDiskFull:
    'Your phone is out of storage, so your latest changes aren’t saved yet. Free up some space.',
  unreadableRecords_one:
    '{{count}} saved item couldn’t be opened. It has been left untouched, and everything else is here.',
  unreadableRecords_other:
    '{{count}} saved items couldn’t be opened. They have been left untouched, and everything else is here.',
  unreadableClient: 'Unknown client',
  unreadableProperty: 'Unknown property',
};

export const recovery = {
  title: 'Your jobs couldn’t be opened',
  readFailed:
    'Nothing has been changed or deleted. Try again, and restart your phone if it keeps happening.',
  newerVersion:
    'They were saved by a newer version of Shineproof. Update the app to open them. Nothing has been changed.',
  recordsMissing:
    'The list of your jobs is missing from this phone. Your photo files have been left untouched.',
  startEmpty: 'Start without them',
  startEmptyTitle: 'Start with an empty app?',
  startEmptyMessage:
    'Your earlier jobs won’t be shown. You can still import a backup later from Settings.',
  startEmptyConfirm: 'Start empty',
  renderErrorTitle: 'Something went wrong',
  renderErrorMessage: 'Your saved jobs and photos are safe.',
  renderErrorAction: 'Back to my jobs',
};
