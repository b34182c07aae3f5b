export function MessagingHost() {
  return null;
}
