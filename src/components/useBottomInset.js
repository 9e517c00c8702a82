import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {spacing} from '../theme';

/** Android's inset ends at the navigation bar's edge; that of iOS includes a gap. */
const NAVIGATION_BAR_GAP = Platform.OS === 'android' ? spacing.sm : 0;

/** Android sends only the `Did` events. */
const VISIBILITY_BY_EVENT = {
  keyboardWillShow: true,
  keyboardDidShow: true,
  keyboardWillHide: false,
  keyboardDidHide: false,
};

/** Returns the padding that clears the home indicator or navigation bar, or 0 while the keyboard covers it. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(() =>
    Keyboard.isVisible(),
  );
  useEffect(() => {
    const subscriptions = Object.entries(VISIBILITY_BY_EVENT).map(
      ([eventName, isVisible]) =>
        Keyboard.addListener(eventName, () => setIsKeyboardVisible(isVisible)),
    );
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isKeyboardVisible ? 0 : insets.bottom + NAVIGATION_BAR_GAP;
}
