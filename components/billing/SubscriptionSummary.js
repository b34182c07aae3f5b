export function SubscriptionSummary() {
  return null;
}
