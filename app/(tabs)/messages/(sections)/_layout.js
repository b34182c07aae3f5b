import { useTranslation } from 'react-i18next';
import { SectionTabs } from '@/components/ui/SectionTabs';

export default function MessagesSections() {
  const { t } = useTranslation();
  // A sideways swipe belongs to the rows of the chat list.
  return (
    <SectionTabs
      swipeEnabled={false}
      tabs={[
        { name: 'index', title: t('chat.tabs.chats') },
        { name: 'people', title: t('chat.tabs.people') },
      ]}
    />
  );
}
