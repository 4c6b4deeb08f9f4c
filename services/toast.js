import Toast from 'react-native-toast-message';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;

/** `tone` is 'success', 'error' or 'info'. `action` is an optional `{ label, onPress }`. */
export function showToast({ tone = 'success', title, body, action }) {
  Toast.show({
    type: 'callout',
    props: { tone, title, body, action },
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
}
