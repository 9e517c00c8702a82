import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const KEYBOARD_EVENT_PREFIX =
  Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';

/** Returns the height of the home indicator or navigation bar, or 0 while the keyboard covers it. */
export function useBottomInset() {
  const insets = useSafeAreaInsets();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`${KEYBOARD_EVENT_PREFIX}Show`, () =>
        setIsKeyboardVisible(true),
      ),
      Keyboard.addListener(`${KEYBOARD_EVENT_PREFIX}Hide`, () =>
        setIsKeyboardVisible(false),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isKeyboardVisible ? 0 : insets.bottom;
}
