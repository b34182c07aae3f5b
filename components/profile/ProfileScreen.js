import { SubscriptionSummary } from '@/components/billing/SubscriptionSummary';
import { SuggestedReviews } from '@/components/reviews/SuggestedReviews';
import { Avatar, ScrollScreen, Text } from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';

export function ProfileScreen() {
  const me = useMe();
  return (
    <ScrollScreen>
      <Avatar name={me.displayName} url={me.avatarUrl} size={72} />
      <Text variant="title">{me.displayName}</Text>
      <SubscriptionSummary />
      <SuggestedReviews />
    </ScrollScreen>
  );
}
