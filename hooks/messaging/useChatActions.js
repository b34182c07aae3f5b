import { useTranslation } from '@/hooks/useTranslation';
import { useWrite } from '@/hooks/useWrite';
import { confirm } from '@/lib/feedback/confirm';
import { setChatDraft } from '@/stores/chat';
import { useChat } from './useChat';

export function useDeleteMessage() {
  const chat = useChat();
  return useWrite({
    mutationFn: ({ id, scope }) => chat.deleteMessage(id, scope),
  });
}

export function useMute() {
  const chat = useChat();
  return useWrite({ mutationFn: ({ id, muted }) => chat.setMuted(id, muted) });
}

/** Gives a function of `(id, onSuccess?)` that asks first. */
export function useDeleteConversation() {
  const { t } = useTranslation();
  const chat = useChat();
  const deletion = useWrite({
    mutationFn: (id) => chat.deleteConversation(id),
    onSuccess: (_result, id) => setChatDraft(id, ''),
  });

  return async (id, onSuccess) => {
    const isSure = await confirm({
      title: t('chat.deleteQuestion'),
      message: t('chat.deleteExplained'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isSure) deletion.mutate(id, { onSuccess });
  };
}
