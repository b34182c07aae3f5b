import { toast } from '@backpackapp-io/react-native-toast';
import { SECOND } from '@/domain/time';
import { i18n } from '@/lib/i18n';
import { errorMessage } from '@/lib/i18n/errors';
import { announceAlert } from './announce';

/** `action` is `{ label, onPress }`, such as Undo. */
export function showToast(message, { icon = 'check-circle', action } = {}) {
  toast.remove();
  toast(message, {
    duration: (action ? 8 : 4) * SECOND,
    meta: { icon, action },
  });
  announceAlert(message);
}

/** Offers `retry` only where trying again can help. */
export function showError(error, retry) {
  const canRetry = retry && error.isTemporary;
  showToast(errorMessage(error), {
    icon: 'error-outline',
    action: canRetry
      ? { label: i18n.t('common.retry'), onPress: retry }
      : undefined,
  });
}
