import {Text} from 'react-native';

import {colors, sizes, typography} from '../theme';

/**
 * @param {keyof typeof typography} props.variant
 * @param {keyof typeof colors} props.color
 */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={
        variant === 'display' ? sizes.maxHeadingFontScale : sizes.maxFontScale
      }
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
