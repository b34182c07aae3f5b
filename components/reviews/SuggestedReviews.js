export function SuggestedReviews() {
  return null;
}
