/** What the client reads: the PDF and its e-mail. */
export const report = {
  languageTag: 'en',
  name: 'Cleaning report',
  numberedName: 'Report {{number}}',
  eyebrow: 'CLEANING REPORT · {{number}}',
  logo: 'Logo',
  facts: {client: 'Prepared for', property: 'Property', visit: 'Visit'},
  fraction: '{{part}} of {{total}}',
  totals: {
    rooms_one: 'room',
    rooms_other: 'rooms',
    photos_one: 'photo',
    photos_other: 'photos',
    tasks_one: 'task done',
    tasks_other: 'tasks done',
    issues_one: 'thing to note',
    issues_other: 'things to note',
  },
  clockNotice: 'Photo times come from the phone’s clock.',
  issuesHeading: 'Please note',
  issuesContinued: 'Please note (continued)',
  contentsHeading: 'In this report',
  detailsHeading: 'Checklists and notes',
  generalHeading: 'Other things to note',
  continued: 'Continued',
  tasksDone_one: '{{doneCount}} of {{count}} task done',
  tasksDone_other: '{{doneCount}} of {{count}} tasks done',
  pairPosition: 'Pair {{number}} of {{total}}',
  slot: {before: 'BEFORE', after: 'AFTER'},
  photoNumber: 'Photo {{number}}',
  fromLibrary: 'From library',
  done: 'Done',
  notDone: 'Not done',
  note: 'Note',
  preExisting: 'Already there on arrival',
  emptyRoom: 'No photos or notes for this room.',
  pageReference: 'Page {{pageNumber}}',
  pagePosition: 'Page {{pageNumber}} of {{pageCount}}',
  mail: {
    subject: 'Cleaning report: {{propertyLabel}}, {{date}}',
    subject_plain: 'Cleaning report',
    message:
      'Hello {{clientName}},\n\nYour cleaning report for {{propertyLabel}} on {{date}} is attached, with before and after photos of the work.\n\nKind regards',
    message_plain:
      'Hello,\n\nYour cleaning report is attached.\n\nKind regards',
  },
};

export const reportPreview = {
  title: 'Report preview',
  summary_one: '{{count}} page · about {{size}}',
  summary_other: '{{count}} pages · about {{size}}',
  pages: 'Report pages',
  format: 'Paper size and layout',
  paper: 'Paper size',
  layout: 'Layout',
  preparing: 'Preparing your report',
  photoProgress: '{{doneCount}} of {{totalCount}} photos',
  creatingPdf: 'Creating the PDF',
  share: 'Share',
  send: 'Send to client',
  access: {
    free: 'Sending uses a free report · {{usedCount}} of {{limit}} used',
    gated: '{{limit}} of {{limit}} free reports used · Unlock to send',
    trial: 'Free during your trial, until {{date}}',
    resend: 'Already sent · Sending it again is free',
  },
  missing: {
    message_one: '{{count}} photo is missing',
    message_other: '{{count}} photos are missing',
    take: 'Take it',
    fix: 'Fix',
    explanation:
      'You can still send the report. It shows “No photo” in their place.',
    before_one: 'Take {{count}} Before photo',
    before_other: 'Take {{count}} Before photos',
    after_one: 'Take {{count}} After photo',
    after_other: 'Take {{count}} After photos',
    removeEmpty_one: 'Remove {{count}} empty pair',
    removeEmpty_other: 'Remove {{count}} empty pairs',
  },
  unreadablePhotos_one: '{{count}} photo couldn’t be opened and is left out',
  unreadablePhotos_other:
    '{{count}} photos couldn’t be opened and are left out',
  unreadableLogo: 'Your logo couldn’t be opened',
  openJob: 'Open job',
  noProfile: 'Add your name and logo to the cover',
  noRooms: {
    title: 'Nothing to report yet',
    message: 'Add a room to this job, then preview its report.',
    action: 'Add a room',
  },
  failedTitle: 'The report couldn’t be made',
  tooLarge:
    'This report is too large to e-mail. Remove some photos and try again.',
  pdfFailed: 'The PDF couldn’t be created. Nothing was sent. Please try again.',
  sent: {
    mail: 'Report sent',
    share: 'Report shared',
    message:
      'Report {{number}} for {{clientName}} is saved in your report history.',
    home: 'Back to my jobs',
    view: 'View report',
  },
};

export const reportHistory = {
  title: 'Report history',
  search: 'Search reports',
  sentTo: 'Sent to {{recipient}}',
  sent: 'Sent',
  undated: 'No date',
  empty: {
    title: 'No reports yet',
    message: 'Every report that you send is kept here, free to share again.',
    home: 'Go to my jobs',
    preview: 'Preview report',
  },
  noMatch: 'Try a client, property, e-mail address or report number.',
};

export const reportViewer = {
  document: 'Report PDF',
  share: 'Share again',
  mail: 'E-mail',
  freeNotice: 'Sharing a sent report is always free',
  unavailable: {
    title: 'This PDF can’t be opened',
    message: 'Its file is missing or damaged.',
    messageWithJob:
      'Its file is missing or damaged. You can make the report again from its job.',
    preview: 'Preview the job’s report',
  },
  missingFile: 'This report’s PDF is no longer on this phone.',
  delete: {
    action: 'Delete report',
    title: 'Delete this report?',
    message:
      'Its PDF is removed from this phone for good. Copies that you sent stay with your client, and a free report is not given back.',
    done: 'Report deleted',
  },
};
