import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import useServices from '../../hooks/common/useServices';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Text from './Text';

const MAX_HEIGHT_RATIO = 0.8;

/** Takes the screen reader's focus, which Paper's Dialog leaves on the screen behind it. */
function DialogHeading({ title }) {
  const { system } = useServices();
  const headingRef = useRef(null);

  return (
    <View
      ref={headingRef}
      accessible
      role="heading"
      onLayout={() => headingRef.current && system.focusScreenReader(headingRef.current)}
    >
      <Text variant="headlineSmall">{title}</Text>
    </View>
  );
}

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
  // On iOS Paper applies `maxHeight` to an inner view, where a percentage refers to the dialog itself.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;

  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  // Unmounting skips the exit animation, during which the caller's subject is already gone.
  if (!visible) return null;

  return (
    <Portal>
      <Dialog
        visible
        dismissable={!isLoading}
        onDismiss={onDismiss}
        style={[styles.dialog, { maxHeight }]}
      >
        <ScrollView
          role="alertdialog"
          aria-label={title}
          testID="confirm-dialog"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <DialogHeading title={title} />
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
  dialog: { borderRadius: 24 },
  // Paper's Dialog gives its first child a top margin.
  scrollView: { marginTop: 0 },
  content: { gap: 8, padding: 20 },
  body: { marginBottom: 12 },
});
