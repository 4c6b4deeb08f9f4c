import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * Asks before the user leaves a screen with unsaved changes.
 * Render `<ConfirmDialog {...discardDialogProps} />`, and call `allowLeaving()` after a save.
 */
export default function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const [blockedAction, setBlockedAction] = useState(null);
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeavingAllowed.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
    discardDialogProps: {
      visible: blockedAction !== null,
      title: t('discardChanges.title'),
      body: t('discardChanges.body'),
      confirmLabel: t('discardChanges.confirm'),
      cancelLabel: t('discardChanges.cancel'),
      isDestructive: true,
      onConfirm: () => navigation.dispatch(blockedAction),
      onDismiss: () => setBlockedAction(null),
    },
  };
}
