import {useWindowDimensions} from 'react-native';

import {sizes} from '../theme';

const MIN_COLUMN_WIDTH = 360;
/** Below this height the window is a phone in landscape or a split view. */
const SHORT_HEIGHT = 480;
const LARGE_TEXT_SCALE = 1.3;

/** Describes the window, which in split view is narrower than the screen. */
export function useLayout() {
  const {width, height, fontScale} = useWindowDimensions();
  const isWide = width >= sizes.wideBreakpoint;
  return {
    width,
    height,
    isNarrow: width < sizes.narrowBreakpoint,
    isWide,
    isLandscape: width > height,
    isShort: height < SHORT_HEIGHT,
    hasLargeText: fontScale > LARGE_TEXT_SCALE,
    columnCount: isWide ? Math.max(2, Math.floor(width / MIN_COLUMN_WIDTH)) : 1,
  };
}
