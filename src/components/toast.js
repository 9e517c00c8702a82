import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ToastManager, {Toast} from 'toastify-react-native';

import {readableColumn, shadows, spacing} from '../theme';
import {getUserMessage} from '../utils/UserError';
import {Banner} from './Banner';
import {useLayout} from './useLayout';

const BRIEF_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
/** Keeps the toast below the header, whose buttons must stay reachable. */
const HEADER_HEIGHT = 56;
const LARGE_TEXT_HEADER_HEIGHT = 68;

/** Whether the latest toast has an action. */
let hasAction = false;

function createRenderer(tone, icon) {
  return function renderToast({text1, props, hide}) {
    const action = props.action && {
      label: props.action.label,
      onPress() {
        hide();
        props.action.onPress();
      },
    };
    return (
      <View style={styles.frame}>
        <Banner
          tone={tone}
          icon={icon}
          message={text1}
          action={action}
          onDismiss={hide}
          style={styles.toast}
        />
      </View>
    );
  };
}

const RENDERERS = {
  success: createRenderer('accent', CircleCheck),
  error: createRenderer('danger', CircleAlert),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const {hasLargeText} = useLayout();
  const headerHeight = hasLargeText ? LARGE_TEXT_HEADER_HEIGHT : HEADER_HEIGHT;
  return (
    <ToastManager
      config={RENDERERS}
      position="top"
      topOffset={insets.top + headerHeight}
      showProgressBar={false}
      useModal={false}
    />
  );
}

/**
 * @param {'success' | 'error'} [options.type]
 * @param {{label: string, onPress: Function}} [options.action]
 */
export function showToast(message, {type = 'success', action} = {}) {
  hasAction = Boolean(action);
  const isBrief = type === 'success' && !hasAction;
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type,
    text1: message,
    props: {action},
    visibilityTime: isBrief ? BRIEF_DURATION_MS : LONG_DURATION_MS,
  });
}

/** Hides the toast if it has an action. Any other stays, since it may announce the next screen. */
export function hideActionToast() {
  if (hasAction) {
    hasAction = false;
    Toast.hide();
  }
}

export function showErrorToast(error) {
  showToast(getUserMessage(error), {type: 'error'});
}

const styles = StyleSheet.create({
  frame: {...readableColumn, paddingHorizontal: spacing.lg},
  toast: {boxShadow: shadows.floating},
});
