import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { ReportSheet } from '@/components/connections/ReportSheet';
import { ActionSheet } from '@/components/ui';
import { isStillDeletable } from '@/domain/messaging';
import { useChat } from '@/hooks/messaging/useChat';
import { useDeleteMessage } from '@/hooks/messaging/useChatActions';
import { useFormat } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { serverNow } from '@/lib/api/clock';
import { showToast } from '@/lib/feedback/toast';

/** What can be done with the message of `row`. Without a row it is closed. */
export function MessageMenu({ row, onReply, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const chat = useChat();
  const deletion = useDeleteMessage();
  const [reportedId, setReportedId] = useState(null);
  const isOpen = Boolean(row);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  async function copy(text) {
    await setStringAsync(text);
    showToast(t('chat.copied'));
  }

  function actionsFor({ message, isMine }) {
    const { id, text, clientId, createdAt } = message;
    const isStored = Boolean(id);
    const hasContent = isStored && !message.deletedForAll;
    const deleting = (scope) => ({
      label: t(`chat.deleteFor.${scope}`),
      icon: scope === 'me' ? 'delete' : 'delete-forever',
      destructive: true,
      needsNetwork: true,
      onPress: () => deletion.mutate({ id, scope }),
    });
    return [
      hasContent &&
        onReply && {
          label: t('chat.reply'),
          icon: 'reply',
          onPress: () => onReply(id),
        },
      text && {
        label: t('chat.copy'),
        icon: 'content-copy',
        onPress: () => copy(text),
      },
      hasContent &&
        !isMine && {
          label: t('chat.report'),
          icon: 'flag',
          needsNetwork: true,
          onPress: () => setReportedId(id),
        },
      isStored && deleting('me'),
      hasContent &&
        isMine &&
        isStillDeletable(Date.parse(createdAt), serverNow()) &&
        deleting('everyone'),
      !isStored && {
        label: t('chat.discard'),
        icon: 'delete',
        destructive: true,
        onPress: () => chat.discard(clientId),
      },
    ];
  }

  return (
    <>
      {row && (
        <ActionSheet
          open
          onClose={onClose}
          title={format.dayTime(row.message.createdAt)}
          actions={actionsFor(row)}
        />
      )}
      <ReportSheet
        open={reportedId !== null}
        onClose={() => setReportedId(null)}
        messageId={reportedId}
      />
    </>
  );
}
