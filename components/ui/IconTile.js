import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { Card } from './Card';
import { Column } from './Layout';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';
import { useIsCramped } from './useIsCramped';

const NARROWEST_FOR_THREE = 320;

export function IconTile({ icon, label, count, ...props }) {
  const isCramped = useIsCramped(NARROWEST_FOR_THREE);

  return (
    <View style={[styles.cell, isCramped && styles.half]}>
      <Card flush style={styles.tile} {...props}>
        <Avatar icon={icon} size={40} square />
        <Text variant="label" center>
          {label}
        </Text>
        {Boolean(count) && (
          <Badge label={count} tone="solid" style={styles.count} />
        )}
      </Card>
    </View>
  );
}

/** A titled grid of `IconTile`s, three to a row, or two with large text. */
export function TileGroup({ title, children }) {
  return (
    <Column>
      <SectionTitle title={title} />
      <View style={styles.grid}>{children}</View>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACE.md / 2,
  },
  cell: { width: '33.33%', padding: SPACE.md / 2 },
  half: { width: '50%' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
  },
  count: { position: 'absolute', top: SPACE.xs, end: SPACE.xs },
});
