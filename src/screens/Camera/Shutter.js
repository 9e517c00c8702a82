import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {Touchable} from '../../components/Touchable';
import {colors, radius} from '../../theme';

const SHUTTER_SIZE = 84;

/** @param {boolean} props.isSaving No slot is left, and the last shots are being stored. */
export function Shutter({isDisabled, isSaving, onPress}) {
  const {t} = useTranslation();
  return (
    <Touchable
      aria-label={t(isSaving ? 'camera.saving' : 'camera.shutter')}
      isDisabled={isDisabled || isSaving}
      onPress={onPress}
      style={styles.ring}>
      <View style={styles.disc}>
        {isSaving && <ActivityIndicator aria-hidden color={colors.onAccent} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderRadius: radius.full,
    borderWidth: 4,
    borderColor: colors.textStrong,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.textStrong,
  },
});
