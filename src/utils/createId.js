const RANDOM_DIGIT_COUNT = 8;

/** Returns a 16-character identifier that is safe as a file name and sorts by creation time. */
export function createId() {
  const randomDigits = Math.floor(Math.random() * 36 ** RANDOM_DIGIT_COUNT)
    .toString(36)
    .padStart(RANDOM_DIGIT_COUNT, '0');
  return Date.now().toString(36) + randomDigits;
}
