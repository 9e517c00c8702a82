export const newJob = {
  title: 'New job',
  step: 'Step {{number}} of {{total}}',
  client: {
    title: 'Who is it for?',
    recent: 'Recent',
    others: 'Other clients',
    all: 'Clients',
    lastVisit: 'Last visit: {{date}}',
    noResultsMessage: 'Check the spelling, or add them as a new client.',
  },
  property: {
    title: 'Which property?',
  },
  rooms: {
    title: 'Which rooms?',
    previousJob: 'Copy from previous job',
    savedLayout: 'Saved layout',
    namesAndMore: '{{names}} and {{count}} more',
    templates: 'Templates',
    blank: 'No rooms yet',
    blankMessage: 'Add rooms as you go',
    firstRoomTitle: 'Which room is first?',
    roomNameExample: 'For example, Kitchen',
    openCamera: 'Open camera',
  },
};
