import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { prefetchProfessor } from '@/hooks/reviews/useTargetPage';
import { drawAhead } from '@/lib/navigation/drawAhead';
import { pageHref } from '@/lib/navigation/links';

const READING_TIME = 500;

/** Readies the page of the professor who is likely to be opened next, once that has held for a moment. */
export function useLikelyProfessor(id) {
  useFocusEffect(
    useCallback(() => {
      if (!id) return;
      let isStillLikely = true;
      const timer = setTimeout(async () => {
        await prefetchProfessor(id);
        if (isStillLikely) drawAhead(pageHref('professor', id));
      }, READING_TIME);
      return () => {
        isStillLikely = false;
        clearTimeout(timer);
      };
    }, [id])
  );
}
