export const common = {
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  done: 'Done',
  edit: 'Edit',
  loading: 'Loading',
  moreActions: 'More actions',
  noPhoto: 'No photo',
  noSearchResults: 'Nothing found',
  openSettings: 'Open settings',
  optional: 'Optional',
  save: 'Save',
  tryAgain: 'Try again',
  undo: 'Undo',
  defaultJobTitle: 'Cleaning visit',
  missing: 'Missing',
  missingCount: '{{count}} missing',
  roomCount_one: '{{count}} room',
  roomCount_other: '{{count}} rooms',
  jobCount_one: '{{count}} job',
  jobCount_other: '{{count}} jobs',
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
  slot: {before: 'Before', after: 'After'},
  status: {draft: 'Draft', ready: 'Ready', sent: 'Sent'},
  paper: {A4: 'A4', Letter: 'Letter'},
  layout: {sideBySide: 'Side by side', largePhoto: 'Large photo'},
  issueType: {
    stain: 'Stain',
    damage: 'Damage',
    excluded: 'Excluded work',
    attention: 'Needs attention',
  },
  byteCount: {
    kilobytes: '{{value}} KB',
    megabytes: '{{value}} MB',
    gigabytes: '{{value}} GB',
  },
  reorder: {
    handle: 'Reorder {{name}}',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moved: '{{name}} is now {{position}} of {{total}}',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you changed here has not been saved.',
    confirm: 'Discard changes',
    cancel: 'Keep editing',
  },
};

/** Patterns use date-fns tokens. */
export const dates = {
  today: 'Today',
  yesterday: 'Yesterday',
  tomorrow: 'Tomorrow',
  patterns: {
    short: 'd MMM',
    shortWithTime: 'd MMM, HH:mm',
    long: 'd MMMM yyyy',
    month: 'MMMM yyyy',
    weekday: 'EEEE d MMMM',
    weekdayAndYear: 'EEEE d MMMM yyyy',
  },
};

export const errors = {
  diskFull: 'Your phone is out of storage. Free up some space and try again.',
  unexpected: 'That didn’t work. Please try again.',
};

export const limits = {
  rooms: 'A job can have up to {{limit}} rooms.',
  photoPairs: 'A job can have up to {{limit}} photo pairs.',
  checklistItems: 'A job can have up to {{limit}} checklist items.',
  issues: 'A job can have up to {{limit}} issues.',
};

export const validation = {
  required: 'Please fill this in.',
  tooLong: 'Use up to {{limit}} characters. This has {{length}}.',
  email: 'Enter an e-mail address like name@example.com.',
  phone: 'Enter a phone number like 020 7946 0000.',
  website: 'Enter a website like example.com.',
  date: 'Choose a valid date.',
};
