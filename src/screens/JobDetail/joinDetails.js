const NO_BREAK_SPACE = '\u00A0';

/** Joins with dots. A line may break after a dot, but not inside a detail. */
export function joinDetails(details) {
  return details
    .map(text => text.replaceAll(' ', NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
}
