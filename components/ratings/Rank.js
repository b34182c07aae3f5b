import { View } from 'react-native';
import { Text } from '@/components/ui';
import { RADIUS, SPACE } from '@/constants/layout';
import { createStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

/** A place in a ranking, or a dash for null. The first is filled. */
export function Rank({ rank }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFirst = rank === 1;
  const speech = rank
    ? {
        accessible: true,
        role: 'img',
        'aria-label': t('rankings.place', { rank }),
      }
    : { 'aria-hidden': true };

  return (
    <View style={[styles.disc, isFirst && styles.first]} {...speech}>
      <Text variant="label" color={isFirst ? 'onBrand' : 'muted'}>
        {rank ?? '–'}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  disc: {
    minWidth: 32,
    minHeight: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.fill,
  },
  first: { backgroundColor: colors.brand },
}));
