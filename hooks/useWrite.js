import { useMutation } from '@tanstack/react-query';
import { showError } from '@/lib/feedback/toast';
import { invalidate } from '@/lib/query/client';

// 401 has signed the user out, and 402 is the caller's cue for the Paywall.
const NOT_SHOWN = [401, 402];

/**
 * `useMutation` that reloads the keys in `invalidates` after a success. `mutate`
 * shows a failure as a toast, with Retry where that can help. `mutateAsync` only
 * rejects, for forms and others that show the failure in place.
 */
export function useWrite({ invalidates = [], onSuccess, ...options }) {
  const mutation = useMutation({
    ...options,
    async onSuccess(...outcome) {
      await onSuccess?.(...outcome);
      invalidate(...invalidates);
    },
  });

  function mutate(variables, callbacks = {}) {
    mutation.mutateAsync(variables).then(callbacks.onSuccess, (error) => {
      callbacks.onError?.(error);
      if (NOT_SHOWN.includes(error.status)) return;
      showError(error, () => mutate(variables, callbacks));
    });
  }

  return { ...mutation, mutate };
}
