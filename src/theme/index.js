export const colors = {
  background: '#121212',
  surface: '#222222',
  sheet: '#1A1A1A',
  surfaceRaised: '#343434',
  cameraBackground: '#050806',
  scrim: 'rgba(0, 0, 0, 0.64)',
  photoOverlay: 'rgba(18, 18, 18, 0.76)',

  textStrong: '#FFFFFF',
  text: '#F3EFE0',
  textMuted: '#B2B9B4',

  accent: '#25C088',
  onAccent: '#06100A',
  accentText: '#71F8C7',
  accentSurface: '#223A31',
  selectedSurface: '#15241E',

  danger: '#C02525',
  dangerText: '#FF8A80',
  dangerSurface: '#3A2020',
  warning: '#FFD743',
  warningSurface: '#37311A',
  info: '#A4CEFF',
  infoSurface: '#243447',

  border: 'rgba(255, 255, 255, 0.08)',
  photoBorder: 'rgba(255, 255, 255, 0.24)',
  controlBorder: '#808080',
  paper: '#FFFFFF',
  shadow: '#000000',
};

/** The colours of annotation marks, each with the colour of a label's text on it. */
export const markColors = {
  red: {mark: '#E5271C', text: colors.textStrong},
  yellow: {mark: colors.warning, text: colors.onAccent},
  green: {mark: colors.accent, text: colors.onAccent},
  white: {mark: colors.paper, text: colors.onAccent},
};

/** The report is printed on white. */
export const reportColors = {
  paper: colors.paper,
  text: '#1B1F1D',
  muted: '#5B635F',
  accent: '#0B7A54',
  tint: '#F0F6F3',
  mat: '#EEF0EF',
  rule: '#D8DEDB',
  issueTypes: {
    stain: {color: '#7A4B00', background: '#FDF0D5'},
    damage: {color: '#A31D1D', background: '#FDE8E8'},
    excluded: {color: '#48504C', background: '#ECEFED'},
    attention: {color: '#174E8C', background: '#E3EEFB'},
  },
};

/** The drawing on Unlock depicts white paper and photos rather than the app's surfaces. */
export const illustrationColors = {
  ink: reportColors.text,
  mutedInk: '#C3CAC6',
  brand: reportColors.accent,
  panel: '#EAF4EF',
  flag: '#F6C9C5',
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

/** Each weight is its own family, named as its file, which both platforms resolve. */
export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

export const typography = {
  display: {fontFamily: fonts.bold, fontSize: 28, lineHeight: 34},
  title: {fontFamily: fonts.bold, fontSize: 18, lineHeight: 24},
  bodyStrong: {fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.medium, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20},
  detail: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  captionStrong: {fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16},
  caption: {fontFamily: fonts.medium, fontSize: 12, lineHeight: 16},
};

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radius = {thumbnail: 8, card: 12, sheet: 24, full: 999};

export const shadows = {floating: '0 6px 24px rgba(0, 0, 0, 0.6)'};

export const sizes = {
  touchTarget: 48,
  mainButton: 56,
  icon: 20,
  largeIcon: 24,
  narrowBreakpoint: 360,
  wideBreakpoint: 600,
  readableWidth: 640,
  maxFontScale: 2,
  maxHeadingFontScale: 1.5,
  maxPhotoTextFontScale: 1.3,
};

/** Foreground and background tokens of chips, banners and icon tiles. */
export const tones = {
  neutral: {color: 'text', background: 'surfaceRaised'},
  accent: {color: 'accentText', background: 'accentSurface'},
  warning: {color: 'warning', background: 'warningSurface'},
  info: {color: 'info', background: 'infoSurface'},
  danger: {color: 'dangerText', background: 'dangerSurface'},
  alert: {color: 'textStrong', background: 'danger'},
};

/** Centres content and keeps its lines readable on a tablet. */
export const readableColumn = {
  width: '100%',
  maxWidth: sizes.readableWidth,
  alignSelf: 'center',
};
