import {memo} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Svg, {G, Path, Rect, Text} from 'react-native-svg';

import {colors, fonts, markColors} from '../../theme';
import {getLabelLayout} from './labelLayout';
import {getShapePath, getStrokeWidth} from './shapeGeometry';

/** A faint dark edge keeps a white or yellow mark visible on a pale wall. */
const EDGE = {color: colors.shadow, opacity: 0.28, widthRatio: 1.45};
const LABEL_RADIUS_RATIO = 0.4;

function Stroke({shape, size}) {
  const strokeWidth = getStrokeWidth(size);
  const d = getShapePath(shape, size);
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path
        d={d}
        stroke={EDGE.color}
        strokeOpacity={EDGE.opacity}
        strokeWidth={strokeWidth * EDGE.widthRatio}
      />
      <Path
        d={d}
        stroke={markColors[shape.color].mark}
        strokeWidth={strokeWidth}
      />
    </G>
  );
}

function Label({shape, size}) {
  const {lines, fontSize, ...box} = getLabelLayout(shape, size);
  const {mark, text: textColor} = markColors[shape.color];
  return (
    <G>
      <Rect
        {...box}
        rx={fontSize * LABEL_RADIUS_RATIO}
        fill={mark}
        stroke={EDGE.color}
        strokeOpacity={EDGE.opacity}
        strokeWidth={getStrokeWidth(size) * (EDGE.widthRatio - 1)}
      />
      {lines.map(({text, baseline}) => (
        <Text
          key={baseline}
          x={box.x + box.width / 2}
          y={baseline}
          textAnchor="middle"
          fontFamily={fonts.bold}
          fontSize={fontSize}
          fill={textColor}>
          {text}
        </Text>
      ))}
    </G>
  );
}

/** Memoized, so that a drag redraws only the shape under the finger. */
const Mark = memo(function Mark({shape, size}) {
  const Component = shape.type === 'text' ? Label : Stroke;
  return <Component shape={shape} size={size} />;
});

/**
 * A photo with its shapes, which ignores touches. The editor and the flattened
 * copy both use it: shapes are drawn in `photoSize` pixels and scaled to `size`.
 */
export function MarkedPhoto({
  ref,
  uri,
  shapes,
  photoSize,
  size,
  onLayout,
  ...imageProps
}) {
  return (
    <View
      ref={ref}
      aria-hidden
      collapsable={false}
      onLayout={onLayout}
      style={[styles.frame, size]}>
      <Image
        source={{uri}}
        resizeMode="stretch"
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
        {...imageProps}
      />
      <Svg
        {...size}
        viewBox={`0 0 ${photoSize.width} ${photoSize.height}`}
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}>
        {shapes.map((shape, index) => (
          <Mark key={index} shape={shape} size={photoSize} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {pointerEvents: 'none'},
});
