import { useState } from 'react';
import useApiMutation from './useApiMutation';

/**
 * A `useApiMutation` that asks first. `requestConfirmation(variables)` opens the ConfirmDialog that
 * `dialogProps` belong to, and `pendingVariables` holds those variables while it is open.
 */
export default function useConfirmedMutation(request, options) {
  const [pendingVariables, setPendingVariables] = useState(null);
  const mutation = useApiMutation(request, options);
  const closeDialog = () => setPendingVariables(null);

  return {
    pendingVariables,
    requestConfirmation: setPendingVariables,
    dialogProps: {
      visible: pendingVariables !== null,
      isDestructive: true,
      isLoading: mutation.isPending,
      onConfirm: () => mutation.mutate(pendingVariables, { onSettled: closeDialog }),
      onDismiss: closeDialog,
    },
  };
}
