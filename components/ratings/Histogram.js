import { StyleSheet } from 'react-native';
import { Column, Icon, ProgressBar, Row, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';

/** `counts` holds the reviews with one star, then two, up to five. */
export function Histogram({ counts }) {
  const { t } = useTranslation();
  const tallest = Math.max(...counts);
  const bars = counts
    .map((count, index) => ({ stars: index + 1, count }))
    .reverse();
  const spoken = bars
    .map(
      ({ stars, count }) =>
        `${t('ui.stars', { count: stars })}: ${t('ratings.reviews', { count })}`
    )
    .join(', ');
  const countWidth = { minWidth: 8 * String(tallest).length };

  return (
    <Column gap="xs" grow accessible role="img" aria-label={spoken}>
      {bars.map(({ stars, count }) => (
        <Row key={stars} gap="none">
          <Text variant="caption" style={styles.digits}>
            {stars}
          </Text>
          <Icon name="star" size={12} color="muted" />
          <ProgressBar
            value={count / tallest}
            color="star"
            style={styles.bar}
          />
          <Text
            variant="caption"
            color="muted"
            style={[styles.digits, countWidth]}
          >
            {count}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, marginHorizontal: SPACE.sm },
  digits: { fontVariant: ['tabular-nums'] },
});
