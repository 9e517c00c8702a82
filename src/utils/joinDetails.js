const NO_BREAK_SPACE = '\u00A0';

/** Joins the truthy `details` with dots. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}

/** Joins with dots. A line may break after a dot, but not inside a detail. */
export function joinNonBreakingDetails(details) {
  return details
    .map(text => text.replaceAll(' ', NO_BREAK_SPACE))
    .join(`${NO_BREAK_SPACE}· `);
}
