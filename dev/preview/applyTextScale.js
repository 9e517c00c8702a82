import {Dimensions, StyleSheet, Text, TextInput} from 'react-native';

const SCALED_PROPERTIES = ['fontSize', 'lineHeight'];

/** A `maxFontSizeMultiplier` that is absent or 0 sets no limit, as on a phone. */
function getScaledStyle(props, textScale) {
  const {style, allowFontScaling = true, maxFontSizeMultiplier} = props;
  const multiplier = allowFontScaling
    ? Math.min(textScale, maxFontSizeMultiplier || Infinity)
    : 1;
  const flatStyle = StyleSheet.flatten(style);
  return Object.fromEntries(
    SCALED_PROPERTIES.filter(name => name in flatStyle).map(name => [
      name,
      flatStyle[name] * multiplier,
    ]),
  );
}

function scaleComponent(component, textScale) {
  const {render} = component;
  component.render = (props, ref) =>
    render(
      {...props, style: [props.style, getScaledStyle(props, textScale)]},
      ref,
    );
}

/**
 * Simulates the phone's text size setting, which react-native-web lacks.
 * Call it once, before the first render.
 */
export function applyTextScale(textScale) {
  if (textScale === 1) {
    return;
  }
  scaleComponent(Text, textScale);
  scaleComponent(TextInput, textScale);

  // react-native-web resets `fontScale` on each resize; this listener runs first.
  function setFontScale() {
    Dimensions.get('window').fontScale = textScale;
  }
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
