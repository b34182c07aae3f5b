import { UniversityRow } from '@/components/catalog/UniversityRow';
import { PagedList } from '@/components/ui';
import { useMe } from '@/hooks/accounts/useMe';
import { useAllUniversities } from '@/hooks/catalog/usePickerOptions';
import { useRankings } from '@/hooks/reviews/useReviewLists';
import { useLanguage, useLocalName } from '@/hooks/useLocale';
import { useTranslation } from '@/hooks/useTranslation';
import { compareHref, withParams } from '@/lib/navigation/links';
import { byEmirate } from '@/lib/search/byEmirate';
import { AddEntry } from './AddEntry';
import { Filters } from './Filters';
import { RecentSearches } from './RecentSearches';
import { Section } from './Section';

const BEST_SHOWN = 3;

const rowOf = (university) => (
  <UniversityRow key={university.id} university={university} />
);

/** My university, the best rated, then all of them by emirate. */
export function BrowseUniversities({ emirate }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const localName = useLocalName();
  const { universityId } = useMe();
  const all = useAllUniversities();
  const ranking = useRankings('university', { emirate });

  const shown =
    all.data?.filter((each) => !emirate || each.emirate === emirate) ?? [];
  const mine = shown.find(({ id }) => id === universityId);
  const best = ranking.data?.items.slice(0, BEST_SHOWN) ?? [];

  return (
    <PagedList
      query={all}
      items={byEmirate(
        shown,
        ({ name, nameAr }) => localName(name, nameAr),
        language
      )}
      getItemType={({ heading }) => (heading ? 'heading' : 'university')}
      onRefresh={() => Promise.all([all.refetch(), ranking.refetch()])}
      keyboardDismissMode="on-drag"
      header={
        <>
          <Filters emirateOnly />
          <RecentSearches />
          {mine && (
            <Section
              title={t('explore.myUniversity')}
              action={{
                label: t('explore.compare'),
                href: compareHref('university', [mine.id]),
              }}
            >
              {rowOf(mine)}
            </Section>
          )}
          {best.length > 0 && (
            <Section
              title={t('explore.bestRated')}
              note={t('explore.bestRatedNote')}
              action={{
                label: t('common.seeAll'),
                href: withParams('/rankings', { type: 'university', emirate }),
              }}
            >
              {best.map(rowOf)}
            </Section>
          )}
        </>
      }
      renderItem={(row) =>
        row.heading ? (
          <Section
            title={t(`emirates.${row.heading}`)}
            note={t('explore.universities', { count: row.count })}
          />
        ) : (
          rowOf(row)
        )
      }
      footer={<AddEntry type="university" asRow />}
    />
  );
}
