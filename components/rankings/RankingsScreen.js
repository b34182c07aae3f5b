import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';
import { ShareButton } from '@/components/pages/ShareButton';
import { TypeChoice } from '@/components/ratings/TypeChoice';
import { Column, PagedList, ScreenHeader, Text } from '@/components/ui';
import { SPACE } from '@/constants/layout';
import { HOME } from '@/constants/navigation';
import { EMIRATES } from '@/domain/emirates';
import { CRITERIA } from '@/domain/ratings';
import { useRankings } from '@/hooks/reviews/useReviewLists';
import { useTranslation } from '@/hooks/useTranslation';
import { withParams } from '@/lib/navigation/links';
import { RankedRow } from './RankedRow';
import { ProfessorFilters, UniversityFilters } from './RankingFilters';

const oneOf = (allowed, value) => allowed.find((one) => one === value);

const filtersIn = (type, { universityId, department, emirate, criterion }) =>
  type === 'professor'
    ? { universityId, department }
    : {
        emirate: oneOf(EMIRATES, emirate),
        criterion: oneOf(CRITERIA.university, criterion),
      };

export function RankingsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const type = params.type === 'university' ? 'university' : 'professor';
  const filters = filtersIn(type, params);
  const query = useRankings(type, filters);
  const Filters = type === 'professor' ? ProfessorFilters : UniversityFilters;
  const clear = () => router.setParams(filtersIn(type, {}));
  const isFiltered = Object.values(filters).some(Boolean);

  return (
    <>
      <ScreenHeader
        title={t('rankings.title')}
        actions={
          <ShareButton
            title={t('rankings.title')}
            path={withParams('/rankings', { type, ...filters })}
          />
        }
      />
      <Column gap="xs" style={styles.controls}>
        <Column padded>
          <TypeChoice label={t('rankings.what')} type={type} />
        </Column>
        <Filters {...filters} />
      </Column>
      <PagedList
        key={JSON.stringify([type, filters])}
        query={query}
        renderItem={(entry) => (
          <RankedRow
            type={type}
            entry={entry}
            hideUniversity={Boolean(filters.universityId)}
          />
        )}
        header={
          query.data?.items.length > 0 ? (
            <Column padded style={styles.note}>
              <Text variant="detail" color="muted">
                {t('rankings.explain')}
              </Text>
            </Column>
          ) : null
        }
        empty={{
          icon: 'leaderboard',
          title: t('rankings.empty'),
          message: t('rankings.emptyMessage'),
          action: isFiltered
            ? { label: t('rankings.clear'), onPress: clear }
            : {
                label: t('rankings.findOne'),
                href: type === 'university' ? `${HOME}/universities` : HOME,
              },
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingTop: SPACE.sm },
  note: { paddingVertical: SPACE.sm },
});
