import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/lib/feedback/confirm';

/** While `hasChanges`, asks before the screen is closed. */
export function useLeaveGuard(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(hasChanges, async ({ data }) => {
    const agreed = await confirm({
      title: t('ui.discard.title'),
      message: t('ui.discard.message'),
      confirmLabel: t('ui.discard.confirm'),
      cancelLabel: t('ui.discard.cancel'),
      destructive: true,
    });
    if (agreed) navigation.dispatch(data.action);
  });
}
