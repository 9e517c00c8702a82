import {useEffect, useState} from 'react';
import {Image, StyleSheet} from 'react-native';

import {Photo} from '../../components/Photo';
import {reportColors} from '../../theme';

const LOGO_BOX = {width: 72, height: 44};

/** A logo on paper. As in the report, a wide one takes more of the line. */
export function LogoPreview({uri}) {
  const [aspectRatio, setAspectRatio] = useState(1);

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => setAspectRatio(1),
    );
  }, [uri]);

  const width = Math.min(LOGO_BOX.width, LOGO_BOX.height * aspectRatio);
  return (
    <Photo uri={uri} resizeMode="contain" style={[styles.logo, {width}]} />
  );
}

const styles = StyleSheet.create({
  logo: {height: LOGO_BOX.height, backgroundColor: reportColors.paper},
});
