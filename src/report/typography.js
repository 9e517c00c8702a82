/** Line heights are whole CSS pixels (multiples of 0.75 pt), which WebKit does not round. */
export const TEXT_STYLES = {
  display: {face: 'bold', size: 30, lineHeight: 37.5},
  title: {face: 'bold', size: 20, lineHeight: 25.5},
  heading: {face: 'bold', size: 17, lineHeight: 22.5},
  subheading: {face: 'bold', size: 13, lineHeight: 18},
  strong: {face: 'bold', size: 12, lineHeight: 16.5},
  body: {face: 'regular', size: 12, lineHeight: 16.5},
  detail: {face: 'regular', size: 10, lineHeight: 14.25},
  caption: {face: 'regular', size: 9.5, lineHeight: 13.5},
};

/** In ems; the typeface's own space is very narrow. */
export const WORD_SPACING = 0.06;
