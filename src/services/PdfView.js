import {Platform, StyleSheet, View} from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';
import {convertPathToUri} from './paths';

export function PdfView({accessibilityLabel, onError, path, style}) {
  return (
    <View accessibilityLabel={accessibilityLabel} style={style}>
      <PdfRendererView
        // iOS parses `source` as a URL; Android does not percent-decode it.
        source={Platform.OS === 'ios' ? convertPathToUri(path) : path}
        onError={() => onError?.(new Error(`Cannot render the PDF ${path}`))}
        style={styles.renderer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  renderer: {backgroundColor: 'transparent'},
});
