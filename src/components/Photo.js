import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {colors} from '../theme';
import {Icon} from './Icon';

/** An image that fills the box given by `style`, with an icon when the file is unreadable. */
export function Photo({uri, resizeMode = 'cover', style, children}) {
  const [failedUri, setFailedUri] = useState(null);
  return (
    <View style={[styles.frame, style]}>
      {failedUri === uri ? (
        <Icon icon={ImageOff} color="textMuted" />
      ) : (
        <Image
          aria-hidden
          source={{uri}}
          resizeMode={resizeMode}
          resizeMethod="resize"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
});
