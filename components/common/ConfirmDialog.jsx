import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Text from './Text';

/** `body` names the consequence of confirming. */
export default function ConfirmDialog({
  visible,
  title,
  body,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onDismiss,
}) {
  const { t } = useTranslation();

  // Unmounting skips the exit animation, during which the caller's subject is already gone.
  if (!visible) return null;

  return (
    <Portal>
      <Dialog visible dismissable={!isLoading} onDismiss={onDismiss} style={styles.dialog}>
        <ScrollView
          role="alertdialog"
          aria-label={title}
          testID="confirm-dialog"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="headlineSmall">
            {title}
          </Text>
          <Text color="onSurfaceVariant" style={styles.body}>
            {body}
          </Text>
          <ButtonRow>
            <Button
              isCompact
              variant="outlined"
              label={cancelLabel ?? t('cancel')}
              disabled={isLoading}
              onPress={onDismiss}
            />
            <Button
              isCompact
              tone={isDestructive ? 'error' : undefined}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
          </ButtonRow>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: 24 },
  // Paper's Dialog gives its first child a top margin.
  scrollView: { marginTop: 0 },
  content: { gap: 8, padding: 20 },
  body: { marginBottom: 12 },
});
