import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {spacing} from '../../theme';

/** The question of a step, above the choices made so far. */
export function StepHeading({title, subtitle}) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="display" color="textStrong">
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText variant="detail" color="textMuted" numberOfLines={2}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: spacing.xs, paddingTop: spacing.md},
});
