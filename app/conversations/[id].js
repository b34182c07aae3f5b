import { useLocalSearchParams } from 'expo-router';
import { ConversationScreen } from '@/components/messaging/conversation/ConversationScreen';

export default function ConversationRoute() {
  const { id } = useLocalSearchParams();
  return <ConversationScreen key={id} id={id} />;
}
