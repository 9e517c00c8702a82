export const settings = {
  title: 'Settings',
  profilePrompt: 'Add your name and logo',
  about: 'About',
  privacyTitle: 'Your work stays with you',
  privacyStatement:
    'Shineproof has no account, collects no data and syncs nothing. Your clients, jobs and photos stay on this device until you send a report or export a backup.',
  licencesMessage: 'Open-source software',
  version: 'Shineproof {{version}}',
};

export const businessProfile = {
  title: 'Business profile',
  preview: {
    companyName: 'Your company name',
    eyebrow: 'Cleaning report',
    caption: 'The top of your reports',
  },
  companyName: 'Company name',
  phone: 'Phone',
  email: 'E-mail',
  website: 'Website',
  reportDefaults: 'Report defaults',
  defaultPaper: 'Paper size',
  defaultLayout: 'Layout',
  logo: {
    add: 'Add logo',
    replace: 'Replace logo',
    remove: 'Remove logo',
    tooLarge: 'That image is too large. Choose a logo of up to 5 MB.',
    unreadable: 'That file can’t be read as an image. Choose a PNG or JPEG.',
  },
};

export const licences = {
  title: 'Licences',
  introduction: 'Shineproof is built with this open-source software.',
  source: 'Source code: {{url}}',
};
