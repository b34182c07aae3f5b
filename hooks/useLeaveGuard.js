import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { confirm } from '@/lib/feedback/confirm';
import { i18n } from '@/lib/i18n';
import { holdPage } from '@/lib/navigation/holdPage';

const askToDiscard = () =>
  confirm({
    title: i18n.t('ui.discard.title'),
    message: i18n.t('ui.discard.message'),
    confirmLabel: i18n.t('ui.discard.confirm'),
    cancelLabel: i18n.t('ui.discard.cancel'),
    destructive: true,
  });

/** While `hasChanges`, asks before the screen is closed. */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  usePreventRemove(hasChanges, async ({ data }) => {
    if (await askToDiscard()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (hasChanges && isFocused) return holdPage(askToDiscard);
  }, [hasChanges, isFocused]);
}
