import { useState } from 'react';

const HEADING_HEIGHT = 64;

/** Whether a page's heading has left the screen, and the `onScroll` that tells. */
export function useScrolledPast() {
  const [isScrolled, setScrolled] = useState(false);
  return [
    isScrolled,
    ({ nativeEvent }) =>
      setScrolled(nativeEvent.contentOffset.y > HEADING_HEIGHT),
  ];
}
