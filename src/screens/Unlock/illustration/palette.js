/** Colours of the drawing, which depicts white paper and photos rather than the app's surfaces. */
export const palette = {
  ink: '#1B1F1D',
  mutedInk: '#C3CAC6',
  brand: '#0B7A54',
  panel: '#EAF4EF',
  flag: '#F6C9C5',
  shadow: '#000000',
  stain: '#6B4F2A',
  wall: '#E4EEEA',
  tiles: '#CFE6EA',
  sky: '#9AD3F0',
  floor: '#D9B382',
  cabinet: '#3F8F74',
  worktop: '#33403B',
  sofa: '#5C86B8',
  cushion: '#F4C95D',
};
