import { StyleSheet } from 'react-native';
import { Column, ProgressBar, Row, Text } from '@/components/ui';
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
        <Row key={stars}>
          <Text variant="caption" style={styles.digits}>{`${stars}★`}</Text>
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
  bar: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
