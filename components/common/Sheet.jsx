import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import SheetPanel from './SheetPanel';

/**
 * A bottom sheet that closes by swipe, scrim and Android's back button. See SheetPanel for the
 * other props.
 *
 * It is a native modal, because Paper's Portal drops React context and delays controlled inputs.
 * Toasts and dialogs therefore appear behind it, and iOS drops a system picker or share sheet that
 * opens while it closes.
 */
export default function Sheet({ visible, ...panelProps }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  // A native modal would cover the screen that a reminder, a link or an expired session opens.
  const isFocused = useIsFocused();
  const { title, onDismiss } = panelProps;

  return (
    <Modal
      aria-label={title}
      visible={visible && isFocused}
      onRequestClose={onDismiss}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            role="button"
            aria-label={t('close')}
            onPress={onDismiss}
            style={StyleSheet.absoluteFill}
          />
          <SheetPanel {...panelProps} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, justifyContent: 'flex-end' },
});
