import { useConnect, useDisconnect } from '@/hooks/connections/useConnections';
import { useOpenConversation } from '@/hooks/messaging/useOpenConversation';
import { useTranslation } from '@/hooks/useTranslation';
import { confirm } from '@/lib/feedback/confirm';
import { showToast } from '@/lib/feedback/toast';

/** What can be done about a person, each as the props of a button. */
export function useConnectionActions({ id, displayName: name }) {
  const { t } = useTranslation();
  const connect = useConnect();
  const disconnect = useDisconnect();
  const openChat = useOpenConversation();

  const action = (kind, write, onPress = () => write.mutate(id)) => ({
    label: t(`people.${kind}.action`),
    'aria-label': t(`people.${kind}.spoken`, { name }),
    // A list reuses a row for another person while a write is still on its way.
    loading: write.isPending && write.variables === id,
    needsNetwork: true,
    onPress,
  });

  const afterAsking = (kind) =>
    action(kind, disconnect, async () => {
      const isSure = await confirm({
        title: t(`people.${kind}.question`, { name }),
        message: t('people.notTold'),
        confirmLabel: t(`people.${kind}.confirm`),
        destructive: true,
      });
      if (isSure) disconnect.mutate(id);
    });

  const onSuccess = () => showToast(t('people.accept.done', { name }));

  return {
    ask: action('ask', connect),
    accept: action('accept', connect, () => connect.mutate(id, { onSuccess })),
    decline: action('decline', disconnect),
    withdraw: afterAsking('withdraw'),
    remove: afterAsking('remove'),
    message: action('message', openChat),
  };
}
