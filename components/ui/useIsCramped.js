import { useWindowDimensions } from 'react-native';

/** Whether the window, at the reader's text size, is narrower than `needed` points. */
export function useIsCramped(needed = 300) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < needed;
}
