import {StyleSheet} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

/** Returns the options that every screen of a stack shares. */
export function useScreenOptions() {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: styles.card,
    // Not 'none': the stack would then collapse a covered screen, and its list
    // would measure every row as 0 high and mount all of them.
    ...(isMotionReduced && {animation: 'fade'}),
  };
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
