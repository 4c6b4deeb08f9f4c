import { AppState } from 'react-native';

export default {
  /** Calls `listener(isActive)` when the app enters the foreground or the background. */
  subscribe(listener) {
    // iOS reports 'inactive' under a system dialog, while the app is still on screen.
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
