import { startTransition, useEffect, useState } from 'react';

/** True while `isReady` is, from the frame after it is first painted. What it then reveals never blocks input. */
export function useAfterPaint(isReady = true) {
  const [isPainted, setPainted] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    // A frame's callbacks run before its paint, so the second frame is the first after it.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() =>
        startTransition(() => setPainted(true))
      );
    });
    return () => {
      cancelAnimationFrame(frame);
      setPainted(false);
    };
  }, [isReady]);

  return isReady && isPainted;
}
