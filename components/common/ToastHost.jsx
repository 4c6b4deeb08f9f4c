import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { SCREEN_MARGIN } from '../../constants/theme';
import Callout from './Callout';

// Keeps a toast clear of the header's buttons.
const HEADER_HEIGHT = 60;

function ToastCallout({ action, ...calloutProps }) {
  const { cardShadow } = useTheme();

  function runAction() {
    Toast.hide();
    action.onPress();
  }

  // The toast's swipe handler takes over a cancelable press after 2 points of movement.
  return (
    <Callout
      isAlert
      {...calloutProps}
      action={action && { label: action.label, onPress: runAction, cancelable: false }}
      style={[styles.toast, cardShadow]}
    />
  );
}

// A hidden toast stays mounted off screen, where a screen reader would still reach it.
const TOAST_CONFIG = {
  callout: ({ props, isVisible }) => isVisible && <ToastCallout {...props} />,
};

/** Renders what `showToast` is given. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();

  return <Toast config={TOAST_CONFIG} type="callout" topOffset={insets.top + HEADER_HEIGHT} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: SCREEN_MARGIN },
});
