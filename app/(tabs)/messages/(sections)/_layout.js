import { SectionTabs } from '@/components/ui/SectionTabs';
import { useConnectionCounts } from '@/hooks/connections/useConnections';
import { useTranslation } from '@/hooks/useTranslation';

export default function MessagesSections() {
  const { t } = useTranslation();
  const requests = useConnectionCounts().data?.incoming;
  const people = requests
    ? t('chat.tabs.peopleWaiting', { requests })
    : t('chat.tabs.people');

  // A sideways swipe belongs to the rows of the chat list.
  return (
    <SectionTabs
      swipeEnabled={false}
      tabs={[
        { name: 'index', title: t('chat.tabs.chats') },
        { name: 'people', title: people },
      ]}
    />
  );
}
