/** Includes the phone number's bare digits, so that it is found however it is spaced. */
export function getClientSearchTexts({name, email, phone}) {
  return [name, email, phone, phone?.replace(/\D/g, '')];
}
