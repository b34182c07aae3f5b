export function useUnreadTotal() {
  return 0;
}
