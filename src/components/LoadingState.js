import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {colors, spacing} from '../theme';
import {AppText} from './AppText';

export function LoadingState({message}) {
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label={message}
        size="large"
        color={colors.accent}
      />
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
