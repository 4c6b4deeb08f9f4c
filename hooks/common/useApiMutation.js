import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../services/toast';
import { getErrorMessage } from '../../utils/errorMessages';
import useServices from './useServices';

/**
 * Wraps a service function, `request(httpClient, variables)`, in a mutation.
 *
 * `invalidatedKeys` are refetched after a failure too: a refusal means that the cached data is out
 * of date, and a request whose response was lost may have succeeded. A failure shows a toast,
 * unless the caller sets `showsErrorInline` and renders the error itself.
 */
export default function useApiMutation(
  request,
  { invalidatedKeys = [], showsErrorInline = false, onSuccess, onError } = {},
) {
  const { httpClient, queryClient } = useServices();
  const { t } = useTranslation();

  const mutation = useMutation({
    mutationFn: (variables) => request(httpClient, variables),
    onSuccess,
    onError(error, variables) {
      onError?.(error, variables);
      if (showsErrorInline || error.isAborted) return;
      const retryAction = { label: t('tryAgain'), onPress: () => mutation.mutate(variables) };
      showToast({
        tone: 'error',
        title: getErrorMessage(error),
        action: error.isRetryable ? retryAction : undefined,
      });
    },
    onSettled() {
      for (const queryKey of invalidatedKeys) queryClient.invalidateQueries({ queryKey });
    },
  });

  return mutation;
}
