import { StyleSheet } from 'react-native';
import { RatingSummary } from '@/components/ratings/RatingSummary';
import { Column } from '@/components/ui';
import { CRITERIA } from '@/domain/ratings';
import { useAfterPaint } from '@/hooks/useAfterPaint';

const BLANK = {
  overall: 0,
  reviewCount: 0,
  wouldTakeAgainPct: 0,
  histogram: [1, 1, 1, 1, 1],
  averages: Object.fromEntries(CRITERIA.professor.map((name) => [name, 0])),
};

/**
 * Draws a professor's scores unseen for a frame. The browser then compiles their
 * code and finds their fonts ahead of the first tap on a result.
 */
export function PageRehearsal() {
  const hasBegun = useAfterPaint();
  const isOver = useAfterPaint(hasBegun);
  if (!hasBegun || isOver) return null;

  return (
    <Column aria-hidden style={styles.unseen}>
      <RatingSummary type="professor" rating={BLANK} />
    </Column>
  );
}

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    width: '100%',
    opacity: 0,
    pointerEvents: 'none',
  },
});
