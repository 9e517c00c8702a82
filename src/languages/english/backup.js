export const backup = {
  title: 'Backup',
  fileName: 'Shineproof backup {{date}}',
  export: 'Export backup',
  exportMessage: 'Save everything in one file',
  import: 'Import backup',
  importMessage: 'Replace everything from a file',
  introTitle: 'Keep your work safe',
  introMessage:
    'One file holds every job, photo and sent report. Save it away from this phone.',
  newPhoneNotice:
    'Your jobs and photos are only on this phone. A new phone starts empty without a backup.',
  storageUsed: 'Storage used',
  storageUnknown: '–',
  lastBackup: 'Last backup',
  never: 'Never',
  counts: {
    jobs: 'Jobs',
    photos: 'Photos',
    clients: 'Clients',
    reports: 'Sent reports',
  },
  reminder: {
    newJobs: 'You have new jobs that aren’t in a backup.',
    elapsedDays: 'You haven’t made a backup in the last 30 days.',
    action: 'Back up',
  },
  progress: {
    exporting: 'Making your backup',
    checking: 'Checking the backup',
    restoring: 'Importing the backup',
    exportingMessage: 'Keep Shineproof open. Next you choose where to save it.',
    checkingMessage: 'Keep Shineproof open. Nothing changes until you confirm.',
    restoringMessage:
      'Keep Shineproof open. What’s on this phone stays until every file is checked.',
    percentage: '{{percentage}}%',
    cancelling: 'Cancelling',
  },
  exported: {
    title: 'Backup exported',
    message:
      'Keep it somewhere other than this phone, such as your cloud drive or a computer.',
    contents: '{{jobs}} · {{photos}} · {{size}}',
    missingFiles_one:
      '{{count}} file couldn’t be taken from this phone, so it isn’t in the backup.',
    missingFiles_other:
      '{{count}} files couldn’t be taken from this phone, so they aren’t in the backup.',
    unreadableRecords_one:
      '{{count}} saved item couldn’t be opened, so it isn’t in the backup.',
    unreadableRecords_other:
      '{{count}} saved items couldn’t be opened, so they aren’t in the backup.',
  },
  unsaved: {
    title: 'Your backup isn’t saved yet',
    message: 'It only protects your work once you save it outside Shineproof.',
    confirm: 'Choose where to save',
    cancel: 'Discard backup',
  },
  replace: {
    title: 'Replace all data?',
    message:
      'Everything in Shineproof on this phone is replaced by the backup. This can’t be undone.',
    recoveryMessage:
      'Shineproof will open this backup instead of the jobs that couldn’t be opened. Work done since this backup won’t be shown.',
    purchaseNotice:
      'Your purchase isn’t in a backup. On a new phone, use Restore purchases in Settings.',
    onPhone: 'This phone',
    inBackup: 'Backup',
    countsLabel:
      '{{name}}: {{current}} on this phone, {{incoming}} in the backup',
    incomingCountLabel: '{{name}}: {{incoming}} in the backup',
    missingFiles_one:
      '{{count}} photo or report is missing from this backup and will be left empty.',
    missingFiles_other:
      '{{count}} photos or reports are missing from this backup and will be left empty.',
    uneditableMarks_one:
      'The marks on {{count}} photo will still show, but can’t be edited.',
    uneditableMarks_other:
      'The marks on {{count}} photos will still show, but can’t be edited.',
    confirm: 'Replace all data',
    exportFirst: 'Export first',
  },
  imported: 'Backup imported: {{jobs}} and {{photos}}.',
  exportFailed: 'Backup not exported',
  importFailed: 'Backup not imported',
  chooseAnotherFile: 'Choose another file',
  errors: {
    copyFailed:
      'This file couldn’t be opened. If it’s in a cloud drive, download it to this phone first. Nothing was changed.',
    damaged: 'This backup is damaged. Nothing was changed.',
    truncated:
      'This backup is incomplete. It may not have finished copying or downloading. Nothing was changed.',
    unrelated: 'This file isn’t a Shineproof backup. Nothing was changed.',
    encrypted:
      'This file is protected with a password. Unzip it, zip it again without one, and import that. Nothing was changed.',
    unsupportedCompression:
      'This file was zipped in a way that Shineproof can’t open. Use the original backup, or zip it again with the standard settings. Nothing was changed.',
    newerVersion:
      'This backup was made by a newer version of Shineproof. Update the app to import it. Nothing was changed.',
    unreadableData:
      'This backup is damaged: its list of jobs (data.json) can’t be read. Nothing was changed.',
    invalidValue:
      'This backup is damaged: a value is missing, too long or not valid ({{location}}). Nothing was changed.',
    duplicateId:
      'This backup is damaged: it holds the same item twice ({{location}}). Nothing was changed.',
    brokenReference:
      'This backup is damaged: an item refers to another that is missing ({{location}}). Nothing was changed.',
    unsafePath:
      'This backup names a file outside its photos and reports folders (“{{name}}”). Nothing was changed.',
    tooManyFiles:
      'This backup is too large: it has more than {{limit, number}} files. Nothing was changed.',
    fileTooLarge:
      'This backup is too large: one of its files is over {{limit}} MB. Nothing was changed.',
    jobTooLarge:
      'The job “{{title}}” in this backup is too large. {{rule}} Nothing was changed.',
    recordTooLarge:
      'An item in this backup holds too much text ({{location}}). Nothing was changed.',
    notEnoughSpace:
      'Your phone doesn’t have enough storage for this backup. Free up {{shortfall}} and try again. Nothing was changed.',
    libraryTooLarge:
      'You have more jobs than one backup can hold. Delete some old jobs and try again.',
  },
};
