import { StyleSheet } from 'react-native';
import { Loading, Skeleton } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';

const WIDTHS = ['55%', '40%', '70%', '50%'];

export function SkeletonBubbles() {
  return (
    <Loading style={styles.thread}>
      {WIDTHS.map((width, place) => (
        <Skeleton
          key={width}
          width={width}
          height={40}
          radius={RADIUS.lg}
          style={place % 2 === 1 && styles.mine}
        />
      ))}
    </Loading>
  );
}

const styles = StyleSheet.create({
  thread: {
    flex: 1,
    gap: SPACE.sm,
    justifyContent: 'flex-end',
    padding: SPACE.md,
  },
  mine: { alignSelf: 'flex-end' },
});
