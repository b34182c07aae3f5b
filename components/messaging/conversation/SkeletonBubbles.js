import { StyleSheet } from 'react-native';
import { Column, Skeleton } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';

const WIDTHS = ['55%', '40%', '70%', '50%'];

export function SkeletonBubbles() {
  const { t } = useTranslation();
  return (
    <Column
      grow
      accessible
      role="progressbar"
      aria-label={t('ui.loading')}
      style={styles.thread}
    >
      {WIDTHS.map((width, place) => (
        <Skeleton
          key={width}
          width={width}
          height={40}
          radius={RADIUS.lg}
          style={place % 2 === 1 && styles.mine}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  thread: { justifyContent: 'flex-end', padding: SPACE.md },
  mine: { alignSelf: 'flex-end' },
});
