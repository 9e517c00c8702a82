const LETTER_REGION_PATTERN = /[-_](US|CA)(?![a-z])/;

/** Returns the profile that applies until the user saves one. `locale` is a BCP 47 tag. */
export function createDefaultBusinessProfile(locale) {
  return {
    id: 'business',
    companyName: '',
    logoUri: null,
    phone: null,
    email: null,
    website: null,
    defaultPaper: LETTER_REGION_PATTERN.test(locale) ? 'Letter' : 'A4',
    defaultLayout: 'sideBySide',
  };
}
