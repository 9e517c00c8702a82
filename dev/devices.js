/** Screen sizes and safe-area insets, in density-independent pixels. */
export const DEVICES = {
  'small-phone': {
    label: 'Small phone',
    viewport: {width: 320, height: 568},
    insets: {top: 20, bottom: 0},
  },
  phone: {
    label: 'Phone',
    viewport: {width: 390, height: 844},
    insets: {top: 47, bottom: 34},
  },
  'tablet-portrait': {
    label: 'Tablet',
    viewport: {width: 820, height: 1180},
    insets: {top: 24, bottom: 20},
  },
  'tablet-landscape': {
    label: 'Tablet, landscape',
    viewport: {width: 1180, height: 820},
    insets: {top: 24, bottom: 20},
  },
};

export const DEFAULT_DEVICE_NAME = 'phone';
