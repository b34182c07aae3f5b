import { router } from 'expo-router';
import { useState } from 'react';
import { ReportSheet } from '@/components/connections/ReportSheet';
import { ActionSheet } from '@/components/ui';
import { useBlock } from '@/hooks/connections/useBlock';
import {
  useDeleteConversation,
  useMute,
} from '@/hooks/messaging/useChatActions';
import { useTranslation } from '@/hooks/useTranslation';

/** What can be done with a whole conversation, from the list or from inside it. */
export function ConversationMenu({ conversation, open, onClose, onDeleted }) {
  const { t } = useTranslation();
  const { id, partner, muted, blocked } = conversation;
  const [isReporting, setReporting] = useState(false);
  const mute = useMute();
  const deleteConversation = useDeleteConversation();
  const { block, unblock } = useBlock();

  const actions = [
    partner &&
      !blocked && {
        label: t('chat.viewProfile'),
        icon: 'person',
        onPress: () => router.push(`/people/${partner.id}`),
      },
    partner && {
      label: t(muted ? 'chat.unmute' : 'chat.mute'),
      icon: muted ? 'notifications' : 'notifications-off',
      needsNetwork: true,
      onPress: () => mute.mutate({ id, muted: !muted }),
    },
    partner && {
      label: t('chat.report'),
      icon: 'flag',
      needsNetwork: true,
      onPress: () => setReporting(true),
    },
    partner && {
      label: t(blocked ? 'chat.unblock' : 'chat.block'),
      icon: 'block',
      destructive: !blocked,
      needsNetwork: true,
      onPress: () => (blocked ? unblock : block)(partner),
    },
    {
      label: t('chat.delete'),
      icon: 'delete',
      destructive: true,
      needsNetwork: true,
      onPress: () => deleteConversation(id, onDeleted),
    },
  ];

  return (
    <>
      <ActionSheet
        open={open}
        onClose={onClose}
        title={partner?.displayName ?? t('people.deleted')}
        actions={actions}
      />
      <ReportSheet
        open={isReporting}
        onClose={() => setReporting(false)}
        userId={partner?.id}
      />
    </>
  );
}
